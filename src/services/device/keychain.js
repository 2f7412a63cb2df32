const SERVICE = 'com.crewline.app.session';
const USERNAME = 'session';

// The iOS keychain outlives an uninstall and key-value storage does not, so a
// token counts only while this key exists.
const HAS_TOKEN_KEY = 'device.hasToken';

export function createKeychain({keychain, storage}) {
  return {
    /** Resolves to null when no token can be read, which means "signed out". */
    async readToken() {
      try {
        if ((await storage.getItem(HAS_TOKEN_KEY)) === null) {
          return null;
        }
        const entry = await keychain.getGenericPassword({service: SERVICE});
        return entry ? entry.password : null;
      } catch {
        return null;
      }
    },

    async saveToken(token) {
      const result = await keychain.setGenericPassword(USERNAME, token, {
        service: SERVICE,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`keychain did not store the token for ${SERVICE}`);
      }
      await storage.setItem(HAS_TOKEN_KEY, 'true');
    },

    /** Either removal hides the token, so this rejects only when both fail. */
    async clearToken() {
      const results = await Promise.allSettled([
        keychain.resetGenericPassword({service: SERVICE}),
        storage.removeItem(HAS_TOKEN_KEY),
      ]);
      if (results.every(result => result.status === 'rejected')) {
        throw results[0].reason;
      }
    },
  };
}
