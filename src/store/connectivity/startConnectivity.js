import {createRetryTimer} from '../../utils/retryTimer';
import {
  combineCleanups,
  observeAppState,
  observeState,
  runWhileSelected,
} from '../observeState';
import {
  linkChanged,
  reachabilityChanged,
  selectIsOffline,
} from './connectivitySlice';

const MAX_PROBE_DELAY_MS = 10_000;

function selectNeedsProbing({connectivity}) {
  return connectivity.hasLink && !connectivity.isServerReachable;
}

function startProbing({store, client}) {
  let isStopped = false;
  const retryTimer = createRetryTimer(probeServer, {
    maxDelayMs: MAX_PROBE_DELAY_MS,
  });

  async function probeServer() {
    const isReachable = await client.probeServer();
    if (isStopped) {
      return;
    }
    if (isReachable) {
      store.dispatch(reachabilityChanged(true));
    } else {
      retryTimer.schedule();
    }
  }

  retryTimer.schedule();
  return combineCleanups([
    observeAppState('active', probeServer),
    retryTimer.reset,
    () => {
      isStopped = true;
    },
  ]);
}

/** Follows the device's link, and probes the server while it has a link but gets no response. */
export function startConnectivity({store, client, services}) {
  return combineCleanups([
    services.network.subscribe(hasLink => store.dispatch(linkChanged(hasLink))),
    runWhileSelected(store, selectNeedsProbing, () =>
      startProbing({store, client}),
    ),
  ]);
}

/** Calls `onResume` when the connection or the app comes back. Returns the unsubscribe function. */
export function observeResume(store, onResume) {
  return combineCleanups([
    observeAppState('active', onResume),
    observeState(store, selectIsOffline, isOffline => {
      if (!isOffline) {
        onResume();
      }
    }),
  ]);
}
