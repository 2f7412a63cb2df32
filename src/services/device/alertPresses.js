/**
 * Merges Notifee's three sources of a press: the foreground event, the
 * background event and the notification that launched the app. A cold start
 * reports one press through two of them, before any screen has subscribed.
 */
export function createAlertPresses({notifee, EventType}) {
  const handlers = new Set();
  const pressedIds = new Set();
  let pendingData = null;

  function reportPress({id, data = {}}) {
    if (pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    if (handlers.size === 0) {
      pendingData = data;
    }
    handlers.forEach(handler => handler(data));
  }

  function handleEvent({type, detail}) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    subscribe(handler) {
      handlers.add(handler);
      if (pendingData !== null) {
        const data = pendingData;
        pendingData = null;
        handler(data);
      }
      // Android answers from the current activity, which exists only by now.
      notifee.getInitialNotification().then(
        initial => initial && reportPress(initial.notification),
        error => console.warn('getInitialNotification failed', error),
      );
      return () => {
        handlers.delete(handler);
      };
    },

    discardPending() {
      pendingData = null;
    },
  };
}
