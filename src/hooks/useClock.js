import { useEffect, useState } from 'react';
import { useRuntime } from '../context/AuthContext';
import { MINUTE_MS } from '../utils/time';
import { useIsForeground } from './useIsForeground';

/** Returns the server-corrected clock. Use its now() in event handlers, and useNow in rendering. */
export function useClock() {
  return useRuntime().clock;
}

/** Returns the corrected time in epoch milliseconds, renewed at each multiple of intervalMs. */
export function useNow(intervalMs = MINUTE_MS) {
  const clock = useClock();
  const isForeground = useIsForeground();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    if (!isForeground) return undefined;
    let timer;
    function tick() {
      clearTimeout(timer);
      setNow(clock.now());
      timer = setTimeout(tick, intervalMs - (clock.now() % intervalMs));
    }
    tick();
    const unsubscribe = clock.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, isForeground]);

  return now;
}
