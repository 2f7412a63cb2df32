import {api, createApiError, unwrapResult} from '../../services/api';
import {filtersErased} from '../dashboardFiltersSlice';
import {draftsErased} from '../reviewDrafts/reviewDraftsSlice';
import {storageFailed} from '../storageSlice';
import {
  selectIsSignedIn,
  selectMemberKey,
  serverAddressChanged,
  sessionEnded,
  sessionLoaded,
} from './sessionSlice';

/** Starts, restores and ends the session, keeping the keychain, the client and the cache in step. */
export function createSession({
  store,
  persistence,
  client,
  services,
  getServerAddress,
  queue,
}) {
  const {alerts, files, keychain} = services;
  const isSignedIn = () => selectIsSignedIn(store.getState());
  const getMemberKey = () => selectMemberKey(store.getState());
  const reportStorageFailure = () => store.dispatch(storageFailed());
  const fetchMe = () => client.callOperation('getMe').then(unwrapResult);

  async function saveMe(me) {
    store.dispatch(sessionLoaded({me, serverAddress: getServerAddress()}));
    await persistence.flush();
  }

  async function saveToken(token) {
    try {
      // Removed first, so that no crash can leave the new token beside another member's data.
      await persistence.removeStoredCache();
      await keychain.saveToken(token);
    } catch {
      throw createApiError('storage_failed');
    }
  }

  function clearCache() {
    store.dispatch(api.util.resetApiState());
    return Promise.all([
      persistence.flush(),
      files.clearCache(),
      alerts.clearAll(),
    ]);
  }

  function eraseMemberData(memberKey) {
    store.dispatch(filtersErased(memberKey));
    store.dispatch(draftsErased(memberKey));
    return queue.eraseItems(memberKey);
  }

  async function endSession({hasExpired = false} = {}) {
    client.setToken(null);
    store.dispatch(sessionEnded({hasExpired}));
    await Promise.all([clearCache(), keychain.clearToken()]).catch(
      reportStorageFailure,
    );
  }

  return {
    endSession,

    /** Resumes the stored session without a request. A token or a cache that lacks the other is discarded. */
    async restoreSession() {
      const token = await keychain.readToken();
      if (token !== null && isSignedIn()) {
        client.setToken(token);
      } else if (token !== null || isSignedIn()) {
        await endSession();
      }
    },

    /** Returns a cleanup that erases the member's data if the account has outlived its organization. */
    watchMembership() {
      const memberKey = getMemberKey();
      return () => {
        if (memberKey && isSignedIn() && getMemberKey() !== memberKey) {
          Promise.all([clearCache(), eraseMemberData(memberKey)]).catch(
            reportStorageFailure,
          );
        }
      };
    },

    async startSession(token) {
      client.setToken(token);
      try {
        const me = await fetchMe();
        await saveToken(token);
        await saveMe(me);
      } catch (error) {
        client.setToken(null);
        throw error;
      }
    },

    async refreshSession() {
      const me = await fetchMe();
      if (store.getState().session.me?.user.id === me.user.id) {
        await saveMe(me);
      }
    },

    signOut() {
      // Not awaited: signing out must not depend on a connection.
      client.callOperation('signOut');
      return endSession();
    },

    /** Also erases the unsent items, drafts and filters, which no later session could use. */
    async deleteAccount(body) {
      // Read first: the server closes the socket, which can end the session before the response arrives.
      const memberKey = getMemberKey();
      await client.callOperation('deleteAccount', {body}).then(unwrapResult);
      await Promise.all([
        memberKey && eraseMemberData(memberKey),
        endSession(),
      ]).catch(reportStorageFailure);
    },

    setServerAddress(address) {
      if (isSignedIn()) {
        throw new Error('The server address cannot change during a session');
      }
      store.dispatch(serverAddressChanged(address));
      return persistence.flush();
    },
  };
}
