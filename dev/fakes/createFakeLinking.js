/** Stands in for React Native's Linking. */
export function createFakeLinking() {
  const listeners = new Set();
  let initialUrl = null;

  const fake = {
    openSettingsCount: 0,

    getInitialURL: async () => initialUrl,
    addEventListener(type, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    async openSettings() {
      fake.openSettingsCount += 1;
    },

    setInitialUrl(url) {
      initialUrl = url;
    },
    open(url) {
      listeners.forEach(listener => listener({url}));
    },
  };
  return fake;
}
