/** Creates an observable state object that works with and without React (see useStore). */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  return {
    getState: () => state,

    setState(changes) {
      if (Object.keys(changes).every((key) => changes[key] === state[key])) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
