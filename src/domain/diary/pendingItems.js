import { listReplacedIds } from './entries';

export const ENTRY_DEFAULTS = {
  end: null,
  startOdo: null,
  lat: null,
  lng: null,
  vehicleId: null,
  rego: null,
  correctsId: null,
  reason: null,
  note: null,
  isStationary: true,
  isOtherEmployer: false,
  isRemoved: false,
};

function hasEntry(diary, entryId) {
  return diary.entries.some(({ id }) => id === entryId);
}

function applyActivityChange(diary, { payload, localData }) {
  if (hasEntry(diary, payload.id)) return diary;
  return { ...diary, entries: [...diary.entries, { ...ENTRY_DEFAULTS, ...payload, ...localData }] };
}

function applyCorrection(diary, { payload: { entries, reason, recordedAt } }) {
  const replacedIds = listReplacedIds(diary.entries);
  // The server refuses a correction of an entry that another phone corrected first.
  const isApplicable = ({ id, correctsId }) =>
    !hasEntry(diary, id) &&
    (!correctsId || (hasEntry(diary, correctsId) && !replacedIds.has(correctsId)));
  if (!entries.every(isApplicable)) return diary;

  const getRego = ({ vehicleId }) =>
    diary.entries.findLast((entry) => entry.vehicleId === vehicleId)?.rego ?? null;
  const newEntries = entries.map((entry) => ({
    ...ENTRY_DEFAULTS,
    ...entry,
    rego: getRego(entry),
    reason,
    recordedAt,
  }));
  return { ...diary, entries: [...diary.entries, ...newEntries] };
}

function appendNote(notes, note) {
  if (!note || `\n${notes}\n`.includes(`\n${note}\n`)) return notes;
  return notes ? `${notes}\n${note}` : note;
}

function applyAnnotation(diary, { payload }) {
  const annotateEntry = (entry) => ({
    ...entry,
    startOdo: entry.startOdo ?? payload.startOdo ?? null,
    lat: entry.lat ?? payload.lat ?? null,
    lng: entry.lng ?? payload.lng ?? null,
    note: appendNote(entry.note, payload.note),
  });
  const entries = diary.entries.map((entry) =>
    entry.id === payload.entryId ? annotateEntry(entry) : entry,
  );
  return { ...diary, entries };
}

function applyConfirmation(diary, { payload }) {
  const otherDays = diary.confirmations.filter(({ date }) => date !== payload.date);
  return { ...diary, confirmations: [...otherDays, payload] };
}

const APPLY_BY_TABLE = {
  diary_annotations: applyAnnotation,
  diary_confirmations: applyConfirmation,
  diary_corrections: applyCorrection,
  diary_entries: applyActivityChange,
};

/** Returns the diary as it will be once the server has the outbox items that it has not refused. */
export function applyItemsToDiary(diary, items) {
  return items
    .filter((item) => item.table in APPLY_BY_TABLE && item.status !== 'failed')
    .reduce((result, item) => APPLY_BY_TABLE[item.table](result, item), diary);
}

/** Returns the entries that this phone wrote, for use until the driver's history arrives. */
export function listPendingEntries(items) {
  return applyItemsToDiary({ entries: [], confirmations: [] }, items).entries;
}
