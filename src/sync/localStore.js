import { AppError } from '../utils/errors';

/** Creates a JSON view of the AsyncStorage keys under prefix. */
export function createLocalStore(storage, prefix) {
  const toStorageKey = (key) => `${prefix}/${key}`;
  let isErased = false;

  async function listStorageKeys(keyPrefix) {
    const storageKeys = await storage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(toStorageKey(keyPrefix)));
  }

  return {
    /** Returns the value of key, or null. */
    async read(key) {
      return JSON.parse(await storage.getItem(toStorageKey(key)));
    },

    /** Returns [key, value] for every key that starts with keyPrefix. */
    async readEntries(keyPrefix) {
      const storageKeys = await listStorageKeys(keyPrefix);
      if (storageKeys.length === 0) return [];
      const entries = await storage.multiGet(storageKeys);
      return entries.map(([storageKey, json]) => [
        storageKey.slice(toStorageKey(keyPrefix).length),
        JSON.parse(json),
      ]);
    },

    async write(key, value) {
      if (isErased) return;
      try {
        await storage.setItem(toStorageKey(key), JSON.stringify(value));
      } catch (cause) {
        throw new AppError('storage_write_failed', `could not write ${toStorageKey(key)}`, {
          cause,
        });
      }
    },

    remove: (key) => storage.removeItem(toStorageKey(key)),

    /** Removes every key and ignores later writes, such as that of a request still in flight. */
    async erase() {
      isErased = true;
      const storageKeys = await listStorageKeys('');
      await Promise.all(storageKeys.map((storageKey) => storage.removeItem(storageKey)));
    },
  };
}
