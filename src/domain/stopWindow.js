import { addDaysToKey, getDayKey, getInstant, toEpochMs, toIsoString } from '../utils/time';

function computeGapToShiftMs(instant, { plannedStart, plannedEnd }) {
  const instantMs = toEpochMs(instant);
  return Math.max(toEpochMs(plannedStart) - instantMs, instantMs - toEpochMs(plannedEnd), 0);
}

/** Returns the days on which the shift is planned to start and end. */
export function getShiftDayRange({ date, plannedStart, plannedEnd }, timeZone) {
  if (!plannedStart) return [date, date];
  return [getDayKey(plannedStart, timeZone), getDayKey(plannedEnd, timeZone)];
}

/** Returns the day that puts timeOfDay nearest the shift: 01:00 on a night shift is the next day. */
export function inferWindowDayKey(timeOfDay, runSheet, timeZone) {
  const [firstDayKey, lastDayKey] = getShiftDayRange(runSheet, timeZone);
  if (firstDayKey === lastDayKey) return firstDayKey;
  const nextDayKey = addDaysToKey(firstDayKey, 1);
  const getGapMs = (dayKey) =>
    computeGapToShiftMs(getInstant(dayKey, timeOfDay, timeZone), runSheet);
  return getGapMs(nextDayKey) < getGapMs(firstDayKey) ? nextDayKey : firstDayKey;
}

/**
 * Converts HH:mm times to instants. An endTime before startTime is on the following day.
 *
 * @param {{startTime: string | null, endTime: string | null, dayKey: string | null}} times
 *   A null dayKey is inferred from the shift.
 */
export function resolveWindow({ startTime, endTime, dayKey }, runSheet, timeZone) {
  if (!startTime && !endTime) return { windowStart: null, windowEnd: null };
  const startDayKey = dayKey ?? inferWindowDayKey(startTime ?? endTime, runSheet, timeZone);
  const isOvernight = Boolean(startTime && endTime) && endTime < startTime;
  const endDayKey = isOvernight ? addDaysToKey(startDayKey, 1) : startDayKey;
  return {
    windowStart: startTime && toIsoString(getInstant(startDayKey, startTime, timeZone)),
    windowEnd: endTime && toIsoString(getInstant(endDayKey, endTime, timeZone)),
  };
}

export function isWindowOutsideShift({ windowStart, windowEnd }, { plannedStart, plannedEnd }) {
  if (!plannedStart) return false;
  const opensAfterShift = Boolean(windowStart) && toEpochMs(windowStart) > toEpochMs(plannedEnd);
  const closesBeforeShift = Boolean(windowEnd) && toEpochMs(windowEnd) < toEpochMs(plannedStart);
  return opensAfterShift || closesBeforeShift;
}
