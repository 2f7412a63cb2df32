/** Stands in for react-native-keychain. */
export function createFakeKeychain(store) {
  let isFailing = false;

  function getKey(service) {
    if (isFailing) {
      throw Object.assign(new Error('keychain is unavailable'), {
        code: 'E_STORAGE_ACCESS_ERROR',
      });
    }
    return `fake-keychain:${service}`;
  }

  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    async getGenericPassword({service}) {
      const password = store.getItem(getKey(service));
      return password === null ? false : {service, password};
    },
    async setGenericPassword(username, password, {service}) {
      store.setItem(getKey(service), password);
      return {service};
    },
    async resetGenericPassword({service}) {
      store.removeItem(getKey(service));
      return true;
    },

    setFailing(value = true) {
      isFailing = value;
    },
  };
}
