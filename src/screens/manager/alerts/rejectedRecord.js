import { z } from 'zod';
import { formatDateTime, formatKm } from '../../../utils/format';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';

export const RECORD_TITLES = {
  defect_reports: 'Defect report',
  inspections: 'Inspection',
  shift_closes: 'Shift end',
  shift_starts: 'Shift start',
  vehicle_swaps: 'Vehicle swap',
};

// The server refused the payload, so any part of it may be missing or malformed.
const allowInvalid = (schema) => schema.optional().catch(undefined);
const text = allowInvalid(z.string());
const id = allowInvalid(z.uuid());
const instant = allowInvalid(z.iso.datetime({ offset: true }));
const buildListSchema = (shape) => z.array(z.object(shape).catch({})).catch([]);

const payloadSchema = z.object({
  kind: allowInvalid(z.enum(['pre', 'post'])),
  activity: text,
  itemCode: text,
  severity: text,
  note: text,
  reason: text,
  postTripSkipReason: text,
  odometerKm: allowInvalid(z.number()),
  start: instant,
  startedAt: instant,
  signedAt: instant,
  reportedAt: instant,
  swappedAt: instant,
  closedAt: instant,
  vehicleId: id,
  trailerIds: z.array(id).catch([]),
  inspections: buildListSchema({
    vehicleId: id,
    items: buildListSchema({ code: text, severity: text, note: text }),
  }),
});

/** "Load restraint", from load_restraint. */
export function formatCode(code) {
  return code && code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
}

/** Extracts what a manager can use from a rejected payload: details, defects and vehicle ids. */
export function summarizeRejectedPayload(payload, timeZone) {
  const record = payloadSchema.safeParse(payload).data ?? payloadSchema.parse({});
  const formatInstant = (value) => value && formatDateTime(value, timeZone);
  const details = [
    { label: 'Type', value: INSPECTION_KIND_LABELS[record.kind] },
    { label: 'Activity', value: formatCode(record.activity) },
    { label: 'Started', value: formatInstant(record.startedAt ?? record.start) },
    { label: 'Signed', value: formatInstant(record.signedAt ?? record.reportedAt) },
    { label: 'Swapped', value: formatInstant(record.swappedAt) },
    { label: 'Ended', value: formatInstant(record.closedAt) },
    { label: 'Odometer', value: record.odometerKm && formatKm(record.odometerKm) },
    { label: 'Reason', value: record.reason ?? record.postTripSkipReason },
    { label: 'Note', value: !record.severity && record.note },
  ];
  const answers = [
    { code: record.itemCode, severity: record.severity, note: record.note },
    ...record.inspections.flatMap(({ items = [] }) => items),
  ];
  const vehicleIds = [
    record.vehicleId,
    ...record.trailerIds,
    ...record.inspections.map(({ vehicleId }) => vehicleId),
  ];
  return {
    details: details.filter(({ value }) => value),
    defects: answers.filter(({ severity }) => severity),
    vehicleIds: [...new Set(vehicleIds.filter(Boolean))],
  };
}
