import { MINUTE_MS } from '../../utils/time';
import { getEffectiveEntries } from './entries';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
const MIN_NEAR_THRESHOLD_MINUTES = 7;
const MAX_NEAR_THRESHOLD_MINUTES = 60;
const NEAR_THRESHOLD_FRACTION = 1 / 6;

/** Returns when a change made now starts: after the last entry, even if the clock has stepped back. */
export function getChangeStartMs(entries, now) {
  const lastEntry = getEffectiveEntries(entries).at(-1);
  const earliestMs = lastEntry ? Date.parse(lastEntry.start) + 1 : now;
  return earliestMs - now > MAX_CLOCK_SKEW_MS ? now : Math.max(now, earliestMs);
}

/** Returns the odometer reading that still holds when openEntry ends, or null after a drive. */
export function getCarriedOdometerKm(openEntry, vehicleId) {
  const isUnmoved =
    openEntry?.vehicleId === vehicleId && openEntry.activity !== 'drive' && openEntry.isStationary;
  return isUnmoved ? openEntry.startOdo : null;
}

/** Returns whether a rest is only just short of the nextThreshold of evaluateFatigue's currentRest. */
export function isNearRestThreshold({ restMinutes, minutesRemaining }) {
  const nearMinutes = Math.min(restMinutes * NEAR_THRESHOLD_FRACTION, MAX_NEAR_THRESHOLD_MINUTES);
  return minutesRemaining <= Math.max(nearMinutes, MIN_NEAR_THRESHOLD_MINUTES);
}
