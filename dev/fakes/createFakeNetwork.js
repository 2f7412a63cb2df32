/** Stands in for @react-native-community/netinfo. */
export function createFakeNetwork() {
  const listeners = new Set();
  let state = {isConnected: true};
  const notifyListeners = () => listeners.forEach(listener => listener(state));

  return {
    configuration: null,
    configure(configuration) {
      this.configuration = configuration;
    },
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    async refresh() {
      notifyListeners();
      return state;
    },

    setConnected(isConnected) {
      state = {isConnected};
      notifyListeners();
    },
  };
}
