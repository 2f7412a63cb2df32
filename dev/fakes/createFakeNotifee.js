import {Platform} from 'react-native';

export const fakeNotifeeEnums = {
  AndroidImportance: {HIGH: 4},
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: {DISMISSED: 0, PRESS: 1},
};

/** Stands in for @notifee/react-native. */
export function createFakeNotifee() {
  const {AuthorizationStatus, EventType} = fakeNotifeeEnums;
  const observers = {};
  let isGranted = true;

  function getSettings() {
    if (fake.promptCount === 0) {
      // Android 13 has no "not determined" state.
      return {
        authorizationStatus:
          Platform.OS === 'android'
            ? AuthorizationStatus.DENIED
            : AuthorizationStatus.NOT_DETERMINED,
      };
    }
    return {
      authorizationStatus: isGranted
        ? AuthorizationStatus.AUTHORIZED
        : AuthorizationStatus.DENIED,
    };
  }

  const fake = {
    displayed: [],
    channels: {},
    badgeCount: 0,
    promptCount: 0,
    openSettingsCount: 0,
    initialNotification: null,

    getNotificationSettings: async () => getSettings(),
    async requestPermission() {
      fake.promptCount += 1;
      return getSettings();
    },
    async createChannel(channel) {
      fake.channels[channel.id] = channel;
    },
    async displayNotification(notification) {
      fake.displayed = [
        ...fake.displayed.filter(({id}) => id !== notification.id),
        notification,
      ];
    },
    async cancelAllNotifications() {
      fake.displayed = [];
    },
    async setBadgeCount(count) {
      fake.badgeCount = count;
    },
    async openNotificationSettings() {
      fake.openSettingsCount += 1;
    },
    getInitialNotification: async () =>
      fake.initialNotification && {notification: fake.initialNotification},
    onForegroundEvent(observer) {
      observers.foreground = observer;
    },
    onBackgroundEvent(observer) {
      observers.background = observer;
    },

    /** Sets the user's answer to the permission prompt. */
    setPermission(permission) {
      isGranted = permission === 'granted';
    },
    emit(appState, type, notification) {
      observers[appState]({type, detail: {notification}});
    },
    press(id) {
      const notification = fake.displayed.find(item => item.id === id);
      fake.emit('foreground', EventType.PRESS, notification);
    },
  };
  return fake;
}
