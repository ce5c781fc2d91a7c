import { useRef, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';

const SPINNER_DELAY_MS = 150;

/** Adds a haptic to onPress, and ignores presses until the promise that it returned settles. */
export function usePressAction(onPress) {
  const device = useDevice();
  const isPendingRef = useRef(false);
  const [isSlow, setIsSlow] = useState(false);

  async function waitForResult(promise) {
    isPendingRef.current = true;
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    try {
      await promise;
    } finally {
      clearTimeout(timer);
      isPendingRef.current = false;
      setIsSlow(false);
    }
  }

  function handlePress() {
    if (isPendingRef.current) return;
    // device is null on the ErrorBoundary screen when that is mounted above DeviceProvider.
    device?.haptics.tap();
    const result = onPress?.();
    if (typeof result?.then === 'function') waitForResult(result);
  }

  return { handlePress, isSlow };
}
