import {createRetryTimer} from '../../utils/retryTimer';

/**
 * Keeps the live-event WebSocket open until `close` is called.
 * `onReconnect` means that events may have been missed, and `onDisconnect`
 * that the server or the network closed an open socket.
 */
export function openEventStream({client, onEvent, onReconnect, onDisconnect}) {
  const retryTimer = createRetryTimer(connectSocket);
  let socket = null;
  let connectionCount = 0;

  function releaseSocket() {
    if (socket !== null) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
    }
  }

  function handleMessage({data}) {
    let event;
    try {
      event = JSON.parse(data);
    } catch {
      return;
    }
    if (event?.subjectType) {
      onEvent(event);
    }
  }

  function connectSocket() {
    releaseSocket();
    connectionCount += 1;
    let wasOpen = false;
    socket = client.openEventSocket();
    socket.onmessage = handleMessage;
    socket.onopen = () => {
      wasOpen = true;
      retryTimer.reset();
      if (connectionCount > 1) {
        onReconnect();
      }
    };
    socket.onclose = () => {
      retryTimer.schedule();
      if (wasOpen) {
        onDisconnect();
      }
    };
  }

  connectSocket();

  return {
    /** Replaces the socket, which a suspended app or a lost link leaves half open. */
    reconnect() {
      retryTimer.reset();
      connectSocket();
    },
    close() {
      retryTimer.reset();
      releaseSocket();
    },
  };
}
