import { z } from 'zod';
import {
  addDaysToKey,
  DAY_MS,
  getInstant,
  getWallClock,
  MINUTE_MS,
  toEpochMs,
  toIsoString,
} from '../utils/time';
import { buildMassSchema, buildMetresSchema } from './validation';
import { isPowered } from './vehicle';

const MAX_SHIFT_DAY_COUNT = 7;
const DEFAULT_START_TIME = '06:00';
const DEFAULT_END_TIME = '15:00';

// The pattern that the server's fatigue forecast assumes.
const WORK_BLOCK_MINUTES = 5 * 60;
const BREAK_MINUTES = 30;
const FULL_WORK_DAY_MINUTES = 13 * 60;
const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** Until a finish date is chosen, the shift ends the next time that the clock shows endTime. */
export function getEndDayKey({ dayKey, endDayKey, endTime, startTime }) {
  return endDayKey ?? (endTime > startTime ? dayKey : addDaysToKey(dayKey, 1));
}

export function getPlannedPeriod(values, timeZone) {
  return {
    plannedStart: toIsoString(getInstant(values.dayKey, values.startTime, timeZone)),
    plannedEnd: toIsoString(getInstant(getEndDayKey(values), values.endTime, timeZone)),
  };
}

export function getPeriodMinutes({ plannedStart, plannedEnd }) {
  return (toEpochMs(plannedEnd) - toEpochMs(plannedStart)) / MINUTE_MS;
}

/** Whether the shift lasts more than a day, with its long rests inside it. */
export function isTrip(period) {
  return getPeriodMinutes(period) > DAY_MINUTES;
}

export function findPeriodError(period) {
  const minutes = getPeriodMinutes(period);
  if (minutes <= 0) return 'Finish after the start';
  if (minutes > MAX_SHIFT_DAY_COUNT * DAY_MINUTES)
    return `Finish within ${MAX_SHIFT_DAY_COUNT} days`;
  return null;
}

function countShortBreakMinutes(minutes) {
  return Math.floor(minutes / (WORK_BLOCK_MINUTES + BREAK_MINUTES)) * BREAK_MINUTES;
}

function countTripDayBreakMinutes(minutes) {
  const workDayMinutes = Math.min(minutes, FULL_WORK_DAY_MINUTES);
  return countShortBreakMinutes(workDayMinutes) + minutes - workDayMinutes;
}

function suggestBreakMinutes(period) {
  const minutes = Math.max(getPeriodMinutes(period), 0);
  if (!isTrip(period)) return countShortBreakMinutes(minutes);
  return (
    Math.floor(minutes / DAY_MINUTES) * countTripDayBreakMinutes(DAY_MINUTES) +
    countTripDayBreakMinutes(minutes % DAY_MINUTES)
  );
}

/** Until the manager types one, the unpaid break follows the shift's length. */
export function getBreakText({ breakText }, period) {
  return breakText ?? String(suggestBreakMinutes(period));
}

export function findBreakError(breakText, period) {
  if (!/^\d*$/.test(breakText.trim())) return 'Enter whole minutes, such as 30';
  return Number(breakText) < getPeriodMinutes(period) ? null : 'Make it shorter than the shift';
}

/** Parses the form's values into the API's ShiftPlan. */
export function buildShiftSchema(timeZone) {
  return z
    .object({
      driver: z.object({ id: z.string() }, 'Choose a driver'),
      truck: z.object({ id: z.string() }, 'Choose a truck'),
      trailers: z.array(z.object({ id: z.string() })),
      dayKey: z.string(),
      startTime: z.string(),
      endDayKey: z.string().nullable(),
      endTime: z.string(),
      breakText: z.string().nullable(),
      lengthM: buildMetresSchema(2, 60),
      grossMassKg: buildMassSchema(500, 200_000),
    })
    .superRefine((values, context) => {
      const period = getPlannedPeriod(values, timeZone);
      const periodError = findPeriodError(period);
      const message = periodError ?? findBreakError(getBreakText(values, period), period);
      const path = [periodError ? 'endDayKey' : 'breakText'];
      if (message) context.addIssue({ code: 'custom', path, message });
    })
    .transform((values) => {
      const period = getPlannedPeriod(values, timeZone);
      return {
        driverId: values.driver.id,
        vehicleId: values.truck.id,
        trailerIds: values.trailers.map(({ id }) => id),
        ...period,
        unpaidBreakMinutes: Number(getBreakText(values, period)) || null,
        lengthM: values.lengthM,
        grossMassKg: values.grossMassKg,
      };
    });
}

export function buildNewShiftValues({ dayKey, driver = null, vehicle }) {
  return {
    driver,
    truck: vehicle && isPowered(vehicle) ? vehicle : null,
    trailers: vehicle && !isPowered(vehicle) ? [vehicle] : [],
    dayKey,
    startTime: DEFAULT_START_TIME,
    endDayKey: null,
    endTime: DEFAULT_END_TIME,
    breakText: null,
    lengthM: '',
    grossMassKg: '',
  };
}

export function moveToNextDay(values) {
  const { dayKey, endDayKey } = values;
  return {
    ...values,
    dayKey: addDaysToKey(dayKey, 1),
    endDayKey: endDayKey && addDaysToKey(endDayKey, 1),
  };
}

export function buildShiftValues(shift, timeZone) {
  const [truck, ...trailers] = shift.vehicles;
  const start = getWallClock(shift.start, timeZone);
  const end = getWallClock(shift.end, timeZone);
  const times = { dayKey: start.dayKey, startTime: start.timeOfDay, endTime: end.timeOfDay };
  return {
    driver: shift.driver,
    truck,
    trailers,
    ...times,
    endDayKey: getEndDayKey(times) === end.dayKey ? null : end.dayKey,
    breakText: String(shift.unpaidBreakMinutes ?? ''),
    lengthM: String(shift.lengthM ?? ''),
    grossMassKg: String(shift.grossMassKg ?? ''),
  };
}
