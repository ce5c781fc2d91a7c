import { createStore } from '../utils/store';
import { SECOND_MS } from '../utils/time';

const OFFSET_KEY = 'clock-offset-ms';
const OFFSET_TOLERANCE_MS = SECOND_MS;

/** Creates the clock that stamps every record: the phone's, corrected by its offset from the server. */
export function createClock(localStore) {
  const store = createStore({ offsetMs: 0 });
  const getOffsetMs = () => store.getState().offsetMs;

  return {
    getOffsetMs,
    subscribe: store.subscribe,

    now: () => Date.now() + getOffsetMs(),

    async load() {
      store.setState({ offsetMs: (await localStore.read(OFFSET_KEY)) ?? 0 });
    },

    /** Adjusts the offset from a response that the server stamped between sentAt and now. */
    recordServerTime({ sentAt, serverTime }) {
      const lowestOffsetMs = serverTime - Date.now();
      const highestOffsetMs = serverTime - sentAt;
      // An offset that this response cannot disprove is kept, so slow responses add no jitter.
      const isConsistent =
        getOffsetMs() >= lowestOffsetMs - OFFSET_TOLERANCE_MS &&
        getOffsetMs() <= highestOffsetMs + OFFSET_TOLERANCE_MS;
      if (isConsistent) return;
      store.setState({ offsetMs: Math.round((lowestOffsetMs + highestOffsetMs) / 2) });
      localStore.write(OFFSET_KEY, getOffsetMs()).catch(console.warn);
    },
  };
}
