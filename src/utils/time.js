import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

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

/** Formats an instant with a date-fns pattern, as a wall clock in timeZone shows it. */
export function formatInZone(instant, timeZone, pattern) {
  return format(new TZDate(toEpochMs(instant), timeZone), pattern);
}

/** Returns the calendar day of an instant in timeZone, as YYYY-MM-DD. */
export function getDayKey(instant, timeZone) {
  return formatInZone(instant, timeZone, 'yyyy-MM-dd');
}

export function addDaysToKey(dayKey, dayCount) {
  return toIsoString(Date.parse(dayKey) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(fromDayKey, toDayKey) {
  return Math.round((Date.parse(toDayKey) - Date.parse(fromDayKey)) / DAY_MS);
}

/** Returns the epoch milliseconds at which a wall clock in timeZone shows dayKey and HH:mm. */
export function getInstant(dayKey, timeOfDay, timeZone) {
  const [year, month, day] = dayKey.split('-').map(Number);
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}
