import { SECOND_MS } from '../../src/utils/time';
import { location } from './location';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

let onFix = null;
let timer = null;

async function emitFix() {
  const position = await location.getCurrentPosition();
  if (!position) return;
  await onFix({ timestamp: Date.now(), ...position, speedKmh: 0, headingDeg: null, accuracyM: 10 });
}

/** Reports the preview's position for as long as the page is open. */
export const backgroundLocation = {
  defineTask(listener) {
    onFix = listener;
  },

  async start() {
    timer ??= setInterval(emitFix, UPDATE_INTERVAL_MS);
    emitFix();
  },

  async stop() {
    clearInterval(timer);
    timer = null;
  },
};
