import { z } from 'zod';
import { getInstant, getWallClock, MINUTE_MS, toIsoString } from '../../utils/time';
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
    endDay: z.string(),
    endTime: z.string(),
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
    endDay: dayKey,
    endTime: '',
    isOngoing: false,
    isStationary: true,
    isOtherEmployer: false,
    odometerKm: '',
    reason: '',
  };
}

export function getCorrectionValues(entry, { now, timeZone }) {
  const start = getWallClock(entry.start, timeZone);
  const end = getWallClock(entry.end ?? now, timeZone);
  return {
    activity: entry.activity,
    startDay: start.dayKey,
    startTime: start.timeOfDay,
    endDay: end.dayKey,
    endTime: end.timeOfDay,
    isOngoing: !entry.end,
    isStationary: entry.isStationary,
    isOtherEmployer: entry.isOtherEmployer,
    odometerKm: String(entry.startOdo ?? ''),
    reason: '',
  };
}

/** Entries hold seconds and the form does not, so a boundary in the chosen minute is meant. */
function resolveInstant({ dayKey, timeOfDay, currentInstant, boundaries, timeZone }) {
  const current = currentInstant && getWallClock(currentInstant, timeZone);
  if (current?.dayKey === dayKey && current.timeOfDay === timeOfDay) return currentInstant;
  const minuteMs = getInstant(dayKey, timeOfDay, timeZone);
  const isInMinute = (instant) =>
    Math.floor(Date.parse(instant) / MINUTE_MS) * MINUTE_MS === minuteMs;
  return boundaries.find(isInMinute) ?? toIsoString(minuteMs);
}

/** Returns the entries that the form's values write: a correction of entry, or else a missed one. */
export function planEntryForm({ values, entry, entries, timeZone }) {
  const effectiveEntries = getEffectiveEntries(entries);
  const boundaries = effectiveEntries.flatMap(({ start, end }) => (end ? [start, end] : [start]));
  const start = resolveInstant({
    dayKey: values.startDay,
    timeOfDay: values.startTime,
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
