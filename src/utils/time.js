import { getCanonicalTimeZone } from './timeZones';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Accepts epoch milliseconds, an ISO 8601 string or a Date. */
export function toEpochMs(instant) {
  return new Date(instant).getTime();
}

export function toIsoString(instant) {
  return new Date(instant).toISOString();
}

const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};
const formatsByZone = new Map();

// Time zone libraries read Intl's zone names or parts, which Hermes gets wrong without polyfills.
// The plain en-US form, "3/1/2027, 6:00 AM", needs neither.
function lookUpOffsetMs(instant, timeZone) {
  if (!formatsByZone.has(timeZone)) {
    formatsByZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        ...WALL_CLOCK_FIELDS,
        timeZone: getCanonicalTimeZone(timeZone),
      }),
    );
  }
  const minuteStartMs = Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS;
  const text = formatsByZone.get(timeZone).format(minuteStartMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // An iPhone set to 24-hour time can leave out AM and PM.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) - minuteStartMs;
}

// A lookup goes through Intl, which is slow under Hermes, so there is one per zone and UTC day.
const dailyOffsetCache = new Map();

function getDailyOffsetMs(dayIndex, timeZone) {
  const key = `${timeZone} ${dayIndex}`;
  if (!dailyOffsetCache.has(key)) {
    dailyOffsetCache.set(key, lookUpOffsetMs(dayIndex * DAY_MS, timeZone));
  }
  return dailyOffsetCache.get(key);
}

export function getOffsetMs(instant, timeZone) {
  const dayIndex = Math.floor(toEpochMs(instant) / DAY_MS);
  const offsetMs = getDailyOffsetMs(dayIndex, timeZone);
  const hasTransition = offsetMs !== getDailyOffsetMs(dayIndex + 1, timeZone);
  return hasTransition ? lookUpOffsetMs(instant, timeZone) : offsetMs;
}

/** Returns what a wall clock in timeZone shows at an instant: YYYY-MM-DD and HH:mm. */
export function getWallClock(instant, timeZone) {
  const isoString = toIsoString(toEpochMs(instant) + getOffsetMs(instant, timeZone));
  return { dayKey: isoString.slice(0, 10), timeOfDay: isoString.slice(11, 16) };
}

/** Returns the calendar day of an instant in timeZone, as YYYY-MM-DD. */
export function getDayKey(instant, timeZone) {
  return getWallClock(instant, timeZone).dayKey;
}

export function addDaysToKey(dayKey, dayCount) {
  return toIsoString(Date.parse(dayKey) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(fromDayKey, toDayKey) {
  return Math.round((Date.parse(toDayKey) - Date.parse(fromDayKey)) / DAY_MS);
}

/** Returns every day from fromDayKey to toDayKey, both included. */
export function listDayKeys(fromDayKey, toDayKey) {
  const length = countDaysBetween(fromDayKey, toDayKey) + 1;
  return Array.from({ length }, (_, index) => addDaysToKey(fromDayKey, index));
}

/**
 * Returns the epoch milliseconds at which a wall clock in timeZone shows dayKey and HH:mm, in order.
 * A time that daylight saving repeats has two; one that it skips moves forward.
 */
export function listInstants(dayKey, timeOfDay, timeZone) {
  const wallClockMs = Date.parse(`${dayKey}T${timeOfDay}:00Z`);
  const [offsetBeforeMs, offsetAfterMs] = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getOffsetMs(wallClockMs + shiftMs, timeZone),
  );
  if (offsetBeforeMs === offsetAfterMs) return [wallClockMs - offsetBeforeMs];
  const instants = [offsetBeforeMs, offsetAfterMs]
    .filter((offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => wallClockMs - offsetMs);
  return instants.length > 0 ? instants : [wallClockMs - offsetBeforeMs];
}

/** Returns one of listInstants. isSecondOccurrence matters only for a repeated time. */
export function getInstant(dayKey, timeOfDay, timeZone, { isSecondOccurrence = false } = {}) {
  return listInstants(dayKey, timeOfDay, timeZone).at(isSecondOccurrence ? -1 : 0);
}

/** Returns whether the wall clock had shown the time of an instant before it went back. */
export function isSecondOccurrenceOfTime(instant, timeZone) {
  const { dayKey, timeOfDay } = getWallClock(instant, timeZone);
  return toEpochMs(instant) - getInstant(dayKey, timeOfDay, timeZone) >= MINUTE_MS;
}
