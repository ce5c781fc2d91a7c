// An interval is { start, end } in minutes since the Unix epoch, with the end excluded.
import { MINUTE_MS } from '../../utils/time';

export const DAY_MINUTES = 24 * 60;

export function floorToMinute(instantMs) {
  return Math.floor(instantMs / MINUTE_MS);
}

export function ceilToMinute(instantMs) {
  return Math.ceil(instantMs / MINUTE_MS);
}

export function getOverlapMinutes(first, second) {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** Bisects [low, high) for the first integer that satisfies a monotonic predicate, else high. */
export function findFirstInteger(low, high, predicate) {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** intervals must be sorted and disjoint. */
export function selectOverlapping(intervals, window) {
  const count = intervals.length;
  const firstIndex = findFirstInteger(0, count, (index) => intervals[index].end > window.start);
  const endIndex = findFirstInteger(0, count, (index) => intervals[index].start >= window.end);
  return intervals.slice(firstIndex, endIndex);
}

export function getLast(items) {
  return items[items.length - 1];
}
