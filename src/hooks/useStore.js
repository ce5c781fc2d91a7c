import { useSyncExternalStore } from 'react';

const selectAll = (state) => state;

/** Subscribes to a store. selector must return a primitive or an existing object, never a new one. */
export function useStore(store, selector = selectAll) {
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}
