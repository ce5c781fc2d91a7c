import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/AuthContext';
import { MINUTE_MS } from '../utils/time';
import { useIsForeground } from './useIsForeground';

/** Returns the server-corrected clock. Use its now() in event handlers, and useNow in rendering. */
export function useClock() {
  return useRuntime().clock;
}

/** Returns a function that calls a listener now, at each multiple of intervalMs and on correction. */
function useSubscribeToTicks(intervalMs) {
  const clock = useClock();
  const isForeground = useIsForeground();

  return useCallback(
    (listener) => {
      if (!isForeground) return () => {};
      let timer;
      function updateTime() {
        clearTimeout(timer);
        listener();
        timer = setTimeout(updateTime, intervalMs - (clock.now() % intervalMs));
      }
      updateTime();
      const unsubscribe = clock.subscribe(updateTime);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, intervalMs, isForeground],
  );
}

/** Returns the corrected time in epoch milliseconds, renewed at each multiple of intervalMs. */
export function useNow(intervalMs = MINUTE_MS) {
  const clock = useClock();
  const subscribe = useSubscribeToTicks(intervalMs);
  const [now, setNow] = useState(clock.now);
  useEffect(() => subscribe(() => setNow(clock.now())), [clock, subscribe]);
  return now;
}

/** Returns select(now). It is checked each minute, and re-renders only when its JSON differs. */
export function useClockSelector(select) {
  const clock = useClock();
  useSyncExternalStore(useSubscribeToTicks(MINUTE_MS), () => JSON.stringify(select(clock.now())));
  return select(clock.now());
}
