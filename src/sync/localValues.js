import { createStore } from '../utils/store';

/**
 * Creates named values that survive the app being killed, each under its own storage key. A change
 * shows at once; the promise from set tells whether it also reached storage.
 */
export function createLocalValues(localStore, keyPrefix) {
  const store = createStore({});

  /** Stores value under name; null removes it. */
  function set(name, value) {
    store.setState({ [name]: value });
    const key = keyPrefix + name;
    return value === null ? localStore.remove(key) : localStore.write(key, value);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    set,

    async load() {
      store.setState(Object.fromEntries(await localStore.readEntries(keyPrefix)));
    },

    clear: () => Promise.all(Object.keys(store.getState()).map((name) => set(name, null))),
  };
}
