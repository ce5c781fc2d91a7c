import { location } from './location';

const INTERVAL_MS = 1_000;

export const positionWatcher = {
  subscribe(listener) {
    const timer = setInterval(async () => {
      const position = await location.getCurrentPosition();
      if (position) listener({ accuracyM: 5, heading: null, ...position });
    }, INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
