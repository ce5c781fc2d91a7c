import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { SECOND_MS } from '../utils/time';

const MAX_ACCURACY_M = 100;
const SIGNAL_TIMEOUT_MS = 20 * SECOND_MS;

/** Returns the latest accurate position, or null before the first, and whether it is outdated. */
export function useLivePosition() {
  const { positionWatcher } = useDevice();
  const [state, setState] = useState({ position: null, isGpsLost: false });

  useEffect(() => {
    let timer;
    const unsubscribe = positionWatcher.subscribe((position) => {
      if (position.accuracyM > MAX_ACCURACY_M) return;
      setState({ position, isGpsLost: false });
      clearTimeout(timer);
      timer = setTimeout(() => setState({ position, isGpsLost: true }), SIGNAL_TIMEOUT_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [positionWatcher]);

  return state;
}
