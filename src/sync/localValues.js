import { createStore } from '../utils/store';

const KEY_PREFIX = 'values/';

/**
 * Creates one user's named values, such as drafts, that survive the app being killed. A change
 * shows at once; the promise from set tells whether it also reached storage.
 */
export function createLocalValues(localStore) {
  const store = createStore({});

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async load() {
      store.setState(Object.fromEntries(await localStore.readEntries(KEY_PREFIX)));
    },

    /** Stores value under name; null removes it. */
    set(name, value) {
      store.setState({ [name]: value });
      const key = KEY_PREFIX + name;
      return value === null ? localStore.remove(key) : localStore.write(key, value);
    },
  };
}
