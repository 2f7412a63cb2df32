import {createApiClient} from '../services/api';
import {startPrefetch} from './cache/startPrefetch';
import {startClock} from './clock/clockSlice';
import {reachabilityChanged} from './connectivity/connectivitySlice';
import {startConnectivity} from './connectivity/startConnectivity';
import {createStore} from './createStore';
import {startBadgeUpdates} from './live/startBadgeUpdates';
import {startLiveUpdates} from './live/startLiveUpdates';
import {startPush} from './live/startPush';
import {
  combineCleanups,
  observeAppState,
  runWhileSelected,
} from './observeState';
import {createQueue} from './queue/createQueue';
import {createDraftSender} from './reviewDrafts/createDraftSender';
import {createSession} from './session/createSession';
import {selectMemberKey} from './session/sessionSlice';

function selectIdentity(state) {
  return selectMemberKey(state) ?? state.session.me?.user.id;
}

/**
 * Builds the store and the objects around it, restores the stored state and
 * starts the background work. Resolves without waiting for the server.
 */
export async function startRuntime(services) {
  const getServerAddress = () =>
    store.getState().session.serverAddress ?? services.config.defaultServerUrl;
  const client = createApiClient({
    services,
    getServerAddress,
    onReachabilityChange: isReachable =>
      store.dispatch(reachabilityChanged(isReachable)),
    onUnauthorized: () => session.endSession({hasExpired: true}),
  });
  const {store, persistence} = createStore({client, storage: services.storage});
  const context = {store, persistence, client, services, getServerAddress};
  const queue = createQueue(context);
  const draftSender = createDraftSender(context);
  const session = createSession({...context, queue});

  await persistence.restoreState(store);
  await session.restoreSession();
  await queue.loadItems();

  const stopBackgroundWork = combineCleanups([
    startClock(context),
    startConnectivity(context),
    observeAppState('background', persistence.flush),
    // One scope, so that the prefetch subscribes again after a lost membership has reset the cache.
    runWhileSelected(store, selectIdentity, () =>
      combineCleanups([startPrefetch(context), session.watchMembership()]),
    ),
    runWhileSelected(store, selectMemberKey, () =>
      combineCleanups([
        startLiveUpdates(context),
        startBadgeUpdates(context),
        startPush(context),
        queue.startSending(),
        draftSender.startSending(),
      ]),
    ),
  ]);

  function stop() {
    stopBackgroundWork();
    client.setToken(null);
    return persistence.flush();
  }

  return {...context, session, queue, draftSender, stop};
}
