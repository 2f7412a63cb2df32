/** The part of the Web Storage interface that the fakes use, in memory. */
export function createMemoryStore() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
    key: index => [...values.keys()][index],
    get length() {
      return values.size;
    },
  };
}

/** Stands in for AsyncStorage, on `store` (localStorage or a memory store). */
export function createFakeStorage(store) {
  let areWritesFailing = false;

  return {
    getItem: async key => store.getItem(key),
    async setItem(key, value) {
      if (areWritesFailing) {
        throw new Error('database or disk is full');
      }
      store.setItem(key, value);
    },
    async removeItem(key) {
      store.removeItem(key);
    },
    async multiRemove(keys) {
      keys.forEach(key => store.removeItem(key));
    },
    getAllKeys: async () =>
      Array.from({length: store.length}, (_, index) => store.key(index)),

    failWrites(isFailing = true) {
      areWritesFailing = isFailing;
    },
  };
}
