import { z } from 'zod';
import {
  addDaysToKey,
  DAY_MS,
  getInstant,
  getWallClock,
  toEpochMs,
  toIsoString,
} from '../utils/time';
import { buildMassSchema, buildMetresSchema } from './validation';
import { isPowered } from './vehicle';

const MAX_SHIFT_DAY_COUNT = 7;
const DEFAULT_START_TIME = '06:00';
const DEFAULT_END_TIME = '15:00';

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

export function findPeriodError({ plannedStart, plannedEnd }) {
  const durationMs = toEpochMs(plannedEnd) - toEpochMs(plannedStart);
  if (durationMs <= 0) return 'Finish after the start';
  if (durationMs > MAX_SHIFT_DAY_COUNT * DAY_MS) return `Finish within ${MAX_SHIFT_DAY_COUNT} days`;
  return null;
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
      lengthM: buildMetresSchema(2, 60),
      grossMassKg: buildMassSchema(500, 200_000),
    })
    .superRefine((values, context) => {
      const message = findPeriodError(getPlannedPeriod(values, timeZone));
      if (message) context.addIssue({ code: 'custom', path: ['endDayKey'], message });
    })
    .transform((values) => ({
      driverId: values.driver.id,
      vehicleId: values.truck.id,
      trailerIds: values.trailers.map(({ id }) => id),
      ...getPlannedPeriod(values, timeZone),
      lengthM: values.lengthM,
      grossMassKg: values.grossMassKg,
    }));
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
    lengthM: '',
    grossMassKg: '',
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
    lengthM: String(shift.lengthM ?? ''),
    grossMassKg: String(shift.grossMassKg ?? ''),
  };
}
