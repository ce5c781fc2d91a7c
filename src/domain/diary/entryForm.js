import { z } from 'zod';
import {
  getInstant,
  getWallClock,
  isSecondOccurrenceOfTime,
  MINUTE_MS,
  toIsoString,
} from '../../utils/time';
import { buildNoteSchema, odometerSchema } from '../validation';
import { planCorrection, planMissedEntry } from './corrections';
import { getEffectiveEntries } from './entries';

export const ACTIVITIES = ['work', 'drive', 'rest'];

export const reasonSchema = buildNoteSchema('Give a reason');

export const entryFormSchema = z
  .object({
    activity: z.enum(ACTIVITIES),
    startDay: z.string(),
    startTime: z.string().min(1, 'Choose a start time'),
    isStartSecondOccurrence: z.boolean(),
    endDay: z.string(),
    endTime: z.string(),
    isEndSecondOccurrence: z.boolean(),
    isOngoing: z.boolean(),
    isStationary: z.boolean(),
    isOtherEmployer: z.boolean(),
    odometerKm: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(odometerSchema.nullable()),
    reason: reasonSchema,
  })
  .refine(({ isOngoing, endTime }) => isOngoing || endTime, {
    path: ['endTime'],
    error: 'Choose an end time',
  });

export function getMissedEntryValues(dayKey) {
  return {
    activity: 'work',
    startDay: dayKey,
    startTime: '',
    isStartSecondOccurrence: false,
    endDay: dayKey,
    endTime: '',
    isEndSecondOccurrence: false,
    isOngoing: false,
    isStationary: true,
    isOtherEmployer: false,
    odometerKm: '',
    reason: '',
  };
}

/** Returns the form's date and time values for two instants. */
export function getIntervalValues({ start, end }, timeZone) {
  const startClock = getWallClock(start, timeZone);
  const endClock = getWallClock(end, timeZone);
  return {
    startDay: startClock.dayKey,
    startTime: startClock.timeOfDay,
    isStartSecondOccurrence: isSecondOccurrenceOfTime(start, timeZone),
    endDay: endClock.dayKey,
    endTime: endClock.timeOfDay,
    isEndSecondOccurrence: isSecondOccurrenceOfTime(end, timeZone),
  };
}

export function getCorrectionValues(entry, { now, timeZone }) {
  return {
    activity: entry.activity,
    ...getIntervalValues({ start: entry.start, end: entry.end ?? now }, timeZone),
    isOngoing: !entry.end,
    isStationary: entry.isStationary,
    isOtherEmployer: entry.isOtherEmployer,
    odometerKm: String(entry.startOdo ?? ''),
    reason: '',
  };
}

/** Entries hold seconds and the form does not, so a boundary in the chosen minute is meant. */
function resolveInstant({
  dayKey,
  timeOfDay,
  isSecondOccurrence,
  currentInstant,
  boundaries,
  timeZone,
}) {
  const minuteMs = getInstant(dayKey, timeOfDay, timeZone, { isSecondOccurrence });
  const isInMinute = (instant) =>
    Math.floor(Date.parse(instant) / MINUTE_MS) * MINUTE_MS === minuteMs;
  return [currentInstant, ...boundaries].find(isInMinute) ?? toIsoString(minuteMs);
}

/** Returns the entries that the form's values write: a correction of entry, or else a missed one. */
export function planEntryForm({ values, entry, entries, timeZone }) {
  const effectiveEntries = getEffectiveEntries(entries);
  const boundaries = effectiveEntries.flatMap(({ start, end }) => (end ? [start, end] : [start]));
  const start = resolveInstant({
    dayKey: values.startDay,
    timeOfDay: values.startTime,
    isSecondOccurrence: values.isStartSecondOccurrence,
    currentInstant: entry?.start,
    boundaries: [...boundaries].reverse(),
    timeZone,
  });
  // Another phone can end the entry while the form is open.
  const end = values.isOngoing
    ? entry.end
    : resolveInstant({
        dayKey: values.endDay,
        timeOfDay: values.endTime,
        isSecondOccurrence: values.isEndSecondOccurrence,
        currentInstant: entry?.end,
        boundaries,
        timeZone,
      });
  const isRest = values.activity === 'rest';
  const fields = {
    activity: values.activity,
    start,
    end,
    startOdo: values.odometerKm,
    isStationary: !isRest || values.isStationary,
    isOtherEmployer: !isRest && values.isOtherEmployer,
  };
  if (!entry) return planMissedEntry(effectiveEntries, fields);
  const vehicleId = fields.isOtherEmployer ? null : entry.vehicleId;
  return planCorrection(effectiveEntries, entry, { ...fields, vehicleId });
}
