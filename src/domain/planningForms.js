import { z } from 'zod';
import { getWallClock } from '../utils/time';
import { findCoordinatesError, parseCoordinates, toCoordinatesText } from './coordinates';
import { loadSheetSchema } from './stopForms';
import { inferWindowDayKey, resolveWindow } from './stopWindow';
import { buildNoteSchema, buildOptionalSchema, shortTextSchema } from './validation';

const MAX_PLANNED_KM = 20_000;

const BLANK_STOP = { lat: null, lng: null, windowStart: null, windowEnd: null };

const distanceSchema = z
  .string()
  .regex(/^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/, 'Enter kilometres, such as 486')
  .transform((text) => Number(text.replaceAll(',', '')))
  .pipe(
    z
      .number()
      .positive('Enter more than 0, or leave it blank')
      .max(MAX_PLANNED_KM, 'Check the distance'),
  );

export const plannedDistanceSchema = z.object({ plannedKm: buildOptionalSchema(distanceSchema) });

/** Returns whether the coordinates were set for an address other than the one now in the form. */
export function isPositionStale({ address, coordinates, locatedAddress }) {
  if (!coordinates.trim() || !locatedAddress) return false;
  return address.trim().toLowerCase() !== locatedAddress.trim().toLowerCase();
}

function checkPosition(values, context) {
  if (!values.coordinates) return;
  const message = isPositionStale(values)
    ? 'Find the new address, or keep these coordinates'
    : findCoordinatesError(values.coordinates);
  if (message) context.addIssue({ code: 'custom', path: ['coordinates'], message });
}

export const stopFormSchema = z
  .object({
    siteName: shortTextSchema.min(1, 'Enter the customer or site name'),
    address: shortTextSchema.min(1, 'Enter the address'),
    coordinates: z.string().trim(),
    locatedAddress: z.string(),
    contactPhone: buildOptionalSchema(shortTextSchema),
    instructions: buildOptionalSchema(buildNoteSchema()),
    shouldSaveSite: z.boolean(),
    startTime: z.string().nullable(),
    endTime: z.string().nullable(),
    dayKey: z.string().nullable(),
    consignmentNo: buildOptionalSchema(shortTextSchema),
    items: buildOptionalSchema(buildNoteSchema()),
    weightKg: loadSheetSchema.shape.weightKg,
  })
  .superRefine(checkPosition);

/** Returns the form values that a saved site, or a stop's site, fills in. */
export function toSiteValues(site) {
  return {
    siteName: site.siteName ?? '',
    address: site.address ?? '',
    coordinates: toCoordinatesText(site),
    locatedAddress: site.address ?? '',
    contactPhone: site.contactPhone ?? '',
    instructions: site.instructions ?? '',
  };
}

function toWindowValues({ windowStart, windowEnd }, runSheet, timeZone) {
  const start = windowStart && getWallClock(windowStart, timeZone);
  const end = windowEnd && getWallClock(windowEnd, timeZone);
  const first = start ?? end;
  // An inferable day stays null, so that it follows a changed time across midnight.
  const isDayExplicit =
    first && first.dayKey !== inferWindowDayKey(first.timeOfDay, runSheet, timeZone);
  return {
    startTime: start?.timeOfDay ?? null,
    endTime: end?.timeOfDay ?? null,
    dayKey: isDayExplicit ? first.dayKey : null,
  };
}

export function buildStopFormValues({ stop = BLANK_STOP, runSheet, timeZone }) {
  return {
    ...toSiteValues(stop),
    ...toWindowValues(stop, runSheet, timeZone),
    shouldSaveSite: false,
    consignmentNo: stop.consignmentNo ?? '',
    items: stop.items ?? '',
    weightKg: String(stop.weightKg ?? ''),
  };
}

/** Converts the output of stopFormSchema to the API's StopInput. */
export function toStopInput(values, runSheet, timeZone) {
  const { coordinates, locatedAddress, startTime, endTime, dayKey, ...details } = values;
  return {
    ...details,
    ...(parseCoordinates(coordinates) ?? { lat: null, lng: null }),
    ...resolveWindow({ startTime, endTime, dayKey }, runSheet, timeZone),
  };
}
