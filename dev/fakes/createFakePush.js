/** A PushService that emits scripted messages while a token is registered. */
export function createFakePush() {
  const handlers = new Set();

  const fake = {
    registeredToken: null,

    async register(token) {
      fake.registeredToken = token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      fake.registeredToken = null;
    },

    emit(message) {
      if (fake.registeredToken !== null) {
        handlers.forEach(handler => handler(message));
      }
    },
  };
  return fake;
}
