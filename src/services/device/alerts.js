import {AppState, Platform} from 'react-native';
import {createAlertPresses} from './alertPresses';

const CHANNEL_ID = 'updates';

// Android reports "denied" before the first prompt as well as after a refusal,
// and only this key tells the two apart.
const WAS_PROMPTED_KEY = 'device.alertPermissionPrompted';

/** Local notifications. A failure never rejects: the in-app list still works. */
export function createAlerts({notifee, enums, storage, linking}) {
  const {AndroidImportance, AuthorizationStatus, EventType} = enums;
  const presses = createAlertPresses({notifee, EventType});
  let pendingPrompt = null;

  const isGranted = ({authorizationStatus}) =>
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;

  async function getPermission() {
    const settings = await notifee.getNotificationSettings();
    if (isGranted(settings)) {
      return 'granted';
    }
    const wasPrompted =
      Platform.OS === 'android'
        ? (await storage.getItem(WAS_PROMPTED_KEY)) !== null
        : settings.authorizationStatus === AuthorizationStatus.DENIED;
    return wasPrompted ? 'denied' : 'undetermined';
  }

  async function promptForPermission() {
    const settings = await notifee.requestPermission();
    await storage.setItem(WAS_PROMPTED_KEY, 'true');
    return isGranted(settings);
  }

  // Notifee keeps one Android callback, so a second concurrent prompt would
  // leave the first unresolved.
  function requestPermission() {
    pendingPrompt ??= promptForPermission()
      .catch(() => false)
      .finally(() => {
        pendingPrompt = null;
      });
    return pendingPrompt;
  }

  async function ensurePermission() {
    const permission = await getPermission();
    // In the background Android shows no prompt and reports a refusal, which would be remembered.
    const canPrompt = AppState.currentState !== 'background';
    return permission === 'undetermined' && canPrompt
      ? requestPermission()
      : permission === 'granted';
  }

  async function displayIfPermitted({id, title, body, data, channelName}) {
    if (!(await ensurePermission())) {
      return false;
    }
    // Creating the channel again renames it after a change of language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: escapeMarkup(title),
      // Notifee refuses a key that is present with the value undefined.
      ...(body ? {body: escapeMarkup(body)} : {}),
      data: data ?? {},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a press does not open the app.
        pressAction: {id: 'default'},
      },
    });
    return true;
  }

  return {
    getPermission: () => getPermission().catch(() => 'denied'),
    requestPermission,
    show: alert => displayIfPermitted(alert).catch(() => false),
    onPress: presses.subscribe,

    async setBadgeCount(count) {
      await Promise.allSettled([notifee.setBadgeCount(count)]);
    },

    async clearAll() {
      presses.discardPending();
      await Promise.allSettled([
        notifee.cancelAllNotifications(),
        notifee.setBadgeCount(0),
      ]);
    },

    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : linking.openSettings(),
  };
}

/** Android renders a title and a body as HTML, and both hold users' text. */
function escapeMarkup(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
