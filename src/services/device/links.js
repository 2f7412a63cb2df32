/** The crewline:// URLs that open the app. */
export function createLinks(linking) {
  return {
    /** Resolves to the URL of a cold start, or null. */
    getInitialUrl: async () => (await linking.getInitialURL()) ?? null,

    subscribe(handler) {
      const subscription = linking.addEventListener('url', ({url}) =>
        handler(url),
      );
      return () => subscription.remove();
    },
  };
}
