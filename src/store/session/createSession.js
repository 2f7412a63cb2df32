import {api, createApiError} from '../../services/api';
import {storageFailed} from '../storageSlice';
import {
  selectIsSignedIn,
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
}) {
  const {alerts, files, keychain} = services;
  const isSignedIn = () => selectIsSignedIn(store.getState());

  async function fetchMe() {
    const {data, error} = await client.callOperation('getMe');
    if (error) {
      throw error;
    }
    return data;
  }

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

  async function endSession({hasExpired = false} = {}) {
    client.setToken(null);
    store.dispatch(sessionEnded({hasExpired}));
    store.dispatch(api.util.resetApiState());
    try {
      await Promise.all([
        keychain.clearToken(),
        persistence.flush(),
        files.clearCache(),
        alerts.clearAll(),
      ]);
    } catch {
      store.dispatch(storageFailed());
    }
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

    setServerAddress(address) {
      if (isSignedIn()) {
        throw new Error('The server address cannot change during a session');
      }
      store.dispatch(serverAddressChanged(address));
      return persistence.flush();
    },
  };
}
