import { createStore } from '../utils/store';

/** Tracks whether the server can be reached, from the link state and the outcome of each request. */
export function createConnection(clock) {
  const store = createStore({ isLinkUp: true, isOnline: true, hasReachedServer: false });

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    recordLinkState: (isLinkUp) => store.setState({ isLinkUp, isOnline: isLinkUp }),

    recordNoResponse: () => store.setState({ isOnline: false }),

    recordResponse({ sentAt, serverTime }) {
      if (serverTime) clock.recordServerTime({ sentAt, serverTime: Number(serverTime) });
      store.setState({ isOnline: true, hasReachedServer: true });
    },
  };
}
