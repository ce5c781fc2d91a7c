import { z } from 'zod';
import { getInstant, toEpochMs, toIsoString } from '../utils/time';
import { MAX_PHOTO_COUNT } from './photo';
import { buildNoteSchema, buildOptionalSchema, moneySchema, shortTextSchema } from './validation';

const optionalTextSchema = buildOptionalSchema(shortTextSchema);

function getOccurredAtMs({ dayKey, timeOfDay, isSecondOccurrence }, timeZone) {
  return getInstant(dayKey, timeOfDay, timeZone, { isSecondOccurrence });
}

/** Validates a draft, with its vehicle in place of vehicleId. Only an infringement has a notice. */
export function buildReportSchema({ type, now, timeZone }) {
  const emptySchema = z.unknown().transform(() => null);
  const isInfringement = type === 'infringement';
  return z
    .object({
      type: z.enum(['incident', 'infringement', 'damage'], 'Choose what you are reporting'),
      description: buildNoteSchema('Say what happened'),
      noticeNo: isInfringement ? optionalTextSchema : emptySchema,
      amount: isInfringement ? buildOptionalSchema(moneySchema) : emptySchema,
      vehicle: z.custom(Boolean, 'Choose the vehicle'),
      dayKey: z.string(),
      timeOfDay: z.string(),
      isSecondOccurrence: z.boolean().optional(),
      location: optionalTextSchema,
      position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      photos: z.array(z.unknown()).max(MAX_PHOTO_COUNT),
    })
    .refine((values) => getOccurredAtMs(values, timeZone) <= now, {
      path: ['timeOfDay'],
      message: 'This time has not come yet',
    });
}

/** Returns the body of the reports sync table, from the values that buildReportSchema parsed. */
export function buildReportPayload(values, timeZone) {
  const { vehicle, dayKey, timeOfDay, isSecondOccurrence, position, ...fields } = values;
  return {
    ...fields,
    vehicleId: vehicle.id,
    occurredAt: toIsoString(getOccurredAtMs({ dayKey, timeOfDay, isSecondOccurrence }, timeZone)),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}

/** Returns a report's outbox item in the shape of the server's report, with its deliveryStatus. */
export function buildLocalReport({ payload, localData, status }) {
  return { ...payload, ...localData, status: 'open', deliveryStatus: status };
}

/** Adds this phone's reports that the loaded pages lack, newest first. */
export function mergeLocalReports({ serverReports, hasNextPage, outboxItems }) {
  const getTime = (report) => toEpochMs(report.occurredAt);
  const serverIds = new Set(serverReports.map(({ id }) => id));
  const oldestLoadedAt = hasNextPage ? getTime(serverReports.at(-1)) : 0;
  const isOnLaterPage = (report) =>
    report.deliveryStatus === 'sent' && getTime(report) < oldestLoadedAt;
  const localReports = outboxItems
    .filter(({ id, table }) => table === 'reports' && !serverIds.has(id))
    .map(buildLocalReport)
    .filter((report) => !isOnLaterPage(report));
  return [...localReports, ...serverReports].sort((a, b) => getTime(b) - getTime(a));
}
