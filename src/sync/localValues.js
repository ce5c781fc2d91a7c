import { createStore } from '../utils/store';

/**
 * Creates named values that survive the app being killed, each under its own storage key. A change
 * shows at once; the promise from set tells whether it also reached storage.
 */
export function createLocalValues(localStore, keyPrefix) {
  const store = createStore({});
  /** By name, whether the last change is held only in memory. */
  const writeFailures = createStore({});

  /** Stores value under name; null removes it. */
  async function set(name, value) {
    store.setState({ [name]: value });
    const key = keyPrefix + name;
    try {
      await (value === null ? localStore.remove(key) : localStore.write(key, value));
      writeFailures.setState({ [name]: false });
    } catch (error) {
      writeFailures.setState({ [name]: true });
      throw error;
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    set,
    writeFailures,

    async load() {
      store.setState(Object.fromEntries(await localStore.readEntries(keyPrefix)));
    },

    clear: () => Promise.all(Object.keys(store.getState()).map((name) => set(name, null))),
  };
}
