// Haulbook's own limit of 12 hours of work in any 24, which is stricter than the law's counting.
import { findFirstInteger } from './intervals';
import { ROLLING_LIMIT } from './rules';
import { getWorkMinutes } from './timeline';

const { periodMinutes, maxWorkMinutes } = ROLLING_LIMIT;

function getRecordedWorkInWindow(timeline, windowEnd) {
  return getWorkMinutes(timeline, { start: windowEnd - periodMinutes, end: windowEnd });
}

export function getRollingMinutesRemaining(timeline) {
  const exceedsLimit = (extraMinutes) =>
    getRecordedWorkInWindow(timeline, timeline.now + extraMinutes) + extraMinutes > maxWorkMinutes;
  return findFirstInteger(1, maxWorkMinutes + 1, exceedsLimit) - 1;
}

/** Returns the first minute from now at which one more minute of work fits, given rest till then. */
export function findRollingWorkStart(timeline) {
  const fitsOneMinute = (start) => getRecordedWorkInWindow(timeline, start + 1) < maxWorkMinutes;
  return findFirstInteger(timeline.now, timeline.now + periodMinutes, fitsOneMinute);
}
