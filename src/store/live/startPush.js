import {Platform} from 'react-native';

import {api} from '../../services/api';
import {observeResume} from '../connectivity/startConnectivity';
import {combineCleanups} from '../observeState';
import {selectIsSignedIn} from '../session/sessionSlice';
import {showAlert} from './showAlert';

const DEVICE_TOKEN_KEY = 'crewline:deviceToken';

async function loadDeviceToken({storage, createUuid}) {
  const storedToken = await storage.getItem(DEVICE_TOKEN_KEY);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = createUuid();
  await storage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Connects the optional PushService. Its failures leave the in-app list and the socket working. */
export function startPush({store, client, services}) {
  const {push} = services;
  if (push === undefined) {
    return () => {};
  }
  let isRegistered = false;
  let isStopped = false;

  async function registerDevice() {
    try {
      const token = await loadDeviceToken(services);
      if (isRegistered || isStopped) {
        return;
      }
      await push.register(token);
      const {error} = await client.callOperation('registerDeviceToken', {
        body: {token, platform: Platform.OS === 'ios' ? 'ios' : 'android'},
      });
      isRegistered = error === undefined;
    } catch (error) {
      console.warn('Push registration failed', error);
    }
  }

  // Only a sign-out unregisters. The server deletes the device token with the auth session.
  async function unregisterDevice() {
    isStopped = true;
    if (selectIsSignedIn(store.getState())) {
      return;
    }
    try {
      await push.unregister();
    } catch (error) {
      console.warn('Push unregistration failed', error);
    }
  }

  registerDevice();
  return combineCleanups([
    push.onMessage(message => {
      store.dispatch(api.util.invalidateTags(['Notifications']));
      showAlert(services, message);
    }),
    observeResume(store, registerDevice),
    unregisterDevice,
  ]);
}
