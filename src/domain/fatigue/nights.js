// A night is identified by its index: the days from 1970-01-01 to the local date of its evening.
import { addDaysToKey, getInstant } from '../../utils/time';
import { ceilToMinute, DAY_MINUTES, floorToMinute, getOverlapMinutes } from './intervals';
import { NIGHT_REST } from './rules';
import { getRestMinutes } from './timeline';

const EPOCH_DAY_KEY = '1970-01-01';

// Time zone conversion is slow on Hermes, and each evaluation reads the same nights many times.
const nightsByTimeZone = new Map();

function createNight(index, timeZone) {
  const eveningKey = addDaysToKey(EPOCH_DAY_KEY, index);
  const morningKey = addDaysToKey(EPOCH_DAY_KEY, index + 1);
  const start = floorToMinute(getInstant(eveningKey, NIGHT_REST.windowStart, timeZone));
  const end = floorToMinute(getInstant(morningKey, NIGHT_REST.windowEnd, timeZone));
  if (Number.isNaN(start)) throw new RangeError(`timeZone must be an IANA name, got ${timeZone}`);
  return { index, start, end };
}

function getNight(index, timeZone) {
  if (!nightsByTimeZone.has(timeZone)) nightsByTimeZone.set(timeZone, new Map());
  const nights = nightsByTimeZone.get(timeZone);
  if (!nights.has(index)) nights.set(index, createNight(index, timeZone));
  return nights.get(index);
}

function getOverlappingNights({ start, end }, timeZone) {
  const nights = [];
  // The night of the previous UTC date can still be running at start.
  for (let index = Math.floor(start / DAY_MINUTES) - 1; index * DAY_MINUTES < end; index += 1) {
    const night = getNight(index, timeZone);
    if (night.start < end && night.end > start) nights.push(night);
  }
  return nights;
}

/** Returns the indexes of the nights on which the part of a stationary block in window counts. */
export function getNightRests(block, window, timeZone) {
  const minutes = getRestMinutes(block, window);
  if (minutes < NIGHT_REST.minutes) return [];

  const part = { start: Math.max(block.start, window.start), end: Math.min(block.end, window.end) };
  const nights = getOverlappingNights(part, timeZone);
  const heldNights = nights.filter((night) => getOverlapMinutes(part, night) >= NIGHT_REST.minutes);
  if (heldNights.length > 0 || minutes < NIGHT_REST.substituteMinutes) {
    return heldNights.map((night) => night.index);
  }
  const mostOverlapped = nights.reduce((best, night) =>
    getOverlapMinutes(part, night) > getOverlapMinutes(part, best) ? night : best,
  );
  return [mostOverlapped.index];
}

export function hasEnoughNightRests(rule, nightIndexes) {
  const nights = new Set(nightIndexes);
  const hasConsecutivePair = nightIndexes.some((index) => nights.has(index + 1));
  return nights.size >= rule.minNightRestCount && hasConsecutivePair;
}

function findNextAttainableNight(block, timeZone) {
  const searchWindow = { start: block.end - 1, end: block.end + 2 * DAY_MINUTES };
  return getOverlappingNights(searchWindow, timeZone).find(
    (night) =>
      getRestMinutes(block, night) < NIGHT_REST.minutes &&
      Math.max(block.start, night.start) + NIGHT_REST.minutes <= night.end,
  );
}

/** Returns the first whole minute at which an open stationary block gains another night rest. */
export function getNextNightRestCompletion(block, timeZone) {
  const firstWholeMinute = ceilToMinute(block.startMs);
  const nextNight = findNextAttainableNight(block, timeZone);
  const completion = Math.max(firstWholeMinute, nextNight.start) + NIGHT_REST.minutes;
  if (getNightRests(block, block, timeZone).length > 0) return completion;
  return Math.min(completion, firstWholeMinute + NIGHT_REST.substituteMinutes);
}

/** Returns the first whole minute at which an open stationary block can count on other nights. */
export function getNextNightRestChange(block, timeZone) {
  const completion = getNextNightRestCompletion(block, timeZone);
  if (block.minutes < NIGHT_REST.substituteMinutes) return completion;
  // A 24 h rest that holds no night rest moves to the next night once it overlaps that one more.
  const nextNight = findNextAttainableNight(block, timeZone);
  const previousNight = getNight(nextNight.index - 1, timeZone);
  const moveMinute = nextNight.start + getOverlapMinutes(block, previousNight) + 1;
  return moveMinute > block.end ? Math.min(moveMinute, completion) : completion;
}
