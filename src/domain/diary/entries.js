/** @typedef {import('../../services/schema').components['schemas']['DiaryEntry']} DiaryEntry */

export const DIARY_DAY_COUNT = 28;

/** Returns the ids of the entries that a correction has replaced or removed. */
export function listReplacedIds(entries) {
  return new Set(entries.map((entry) => entry.correctsId).filter(Boolean));
}

function compareEntries(a, b) {
  return (
    a.startMs - b.startMs ||
    Date.parse(a.entry.recordedAt) - Date.parse(b.entry.recordedAt) ||
    (a.entry.id < b.entry.id ? -1 : 1)
  );
}

/**
 * Returns the entries in force, oldest first. Each ends no later than the next one starts, so only
 * the open entry has a null end. server/haulbook/diary/rules.py applies the same rule.
 *
 * @param {DiaryEntry[]} entries
 * @returns {(DiaryEntry & {isCorrected: boolean})[]}
 */
export function getEffectiveEntries(entries) {
  const replacedIds = listReplacedIds(entries);
  const ordered = entries
    .filter((entry) => !entry.isRemoved && !replacedIds.has(entry.id))
    .map((entry) => ({ entry, startMs: Date.parse(entry.start) }))
    .sort(compareEntries);

  return ordered.flatMap(({ entry, startMs }, index) => {
    const next = ordered[index + 1];
    if (next?.startMs === startMs) return [];
    const isEndedByNext = next && (!entry.end || Date.parse(entry.end) > next.startMs);
    const end = isEndedByNext ? next.entry.start : entry.end;
    return [{ ...entry, end, isCorrected: Boolean(entry.correctsId) }];
  });
}

/** Returns the activity in progress, or null. */
export function getOpenEntry(entries) {
  const lastEntry = getEffectiveEntries(entries).at(-1);
  return lastEntry && !lastEntry.end ? lastEntry : null;
}

/** Returns the entries that entry replaced, newest first, each with the end that it then had. */
export function listOriginals(entries, entry) {
  const original = entries.find(({ id }) => id === entry.correctsId);
  if (!original) return [];
  const correctedAtMs = Date.parse(entry.recordedAt);
  const earlierEntries = entries.filter(
    (each) => each === original || Date.parse(each.recordedAt) < correctedAtMs,
  );
  const { end } =
    getEffectiveEntries(earlierEntries).find(({ id }) => id === original.id) ?? original;
  return [{ ...original, end }, ...listOriginals(entries, original)];
}

/** Returns the records of removed entries. listOriginals gives what each one removed. */
export function listRemovals(entries) {
  return entries.filter((entry) => entry.isRemoved);
}

/** Returns the effective entry that entryId has become through corrections, or null if removed. */
export function findCurrentVersion(entries, entryId) {
  const correction = entries.find(({ correctsId }) => correctsId === entryId);
  if (correction) return findCurrentVersion(entries, correction.id);
  return getEffectiveEntries(entries).find(({ id }) => id === entryId) ?? null;
}
