import { HOUR_MS, toEpochMs } from '../../utils/time';

// WORK_DAY_REST in server/haulbook/pay/work_days.py.
const WORK_DAY_REST_MS = 7 * HOUR_MS;

/** Returns whether 7 continuous hours without work lie between sinceMs and now. */
export function hasWorkDayEnded({ effectiveEntries, sinceMs, now }) {
  let restStartMs = sinceMs;
  for (const { activity, start, end } of effectiveEntries) {
    if (activity === 'rest') continue;
    if (toEpochMs(start) - restStartMs >= WORK_DAY_REST_MS) return true;
    restStartMs = Math.max(restStartMs, toEpochMs(end ?? now));
  }
  return now - restStartMs >= WORK_DAY_REST_MS;
}
