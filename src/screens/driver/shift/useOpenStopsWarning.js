import { useCurrentRunSheet } from '../../../hooks/useDriverRunSheets';
import { formatCount } from '../../../utils/format';

/** Returns "2 stops are not finished" for the driver's shift, or null when none is open. */
export function useOpenStopsWarning() {
  const { shift, runSheet } = useCurrentRunSheet();
  if (!runSheet || runSheet.id !== shift?.id) return null;
  const openStopCount = runSheet.progress.stopCount - runSheet.progress.completedCount;
  if (openStopCount === 0) return null;
  return `${formatCount(openStopCount, 'stop is', 'stops are')} not finished`;
}
