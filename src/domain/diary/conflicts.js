import { getEffectiveEntries } from './entries';

// MAX_CORRECTION_ENTRIES in server/haulbook/diary/schemas.py.
const MAX_CORRECTION_ENTRY_COUNT = 50;

/**
 * Why a correction cannot be stored.
 *
 * @typedef {object} DiaryConflict
 * @property {'future' | 'order' | 'overlap' | 'size'} type
 * @property {object} [entry] The entry in the way of an overlap.
 */

export function getEndMs(entry) {
  return entry.end ? Date.parse(entry.end) : Infinity;
}

/**
 * Checks the entries of a correction against the diary, as server/haulbook/diary/rules.py does.
 *
 * @returns {DiaryConflict | null}
 */
export function findConflict({ entries, newEntries, now }) {
  const addedEntries = newEntries.filter((entry) => !entry.isRemoved);
  if (addedEntries.some((entry) => getEndMs(entry) <= Date.parse(entry.start))) {
    return { type: 'order' };
  }
  if (addedEntries.some((entry) => Date.parse(entry.end ?? entry.start) > now)) {
    return { type: 'future' };
  }
  if (newEntries.length > MAX_CORRECTION_ENTRY_COUNT) return { type: 'size' };

  const replacedIds = new Set(newEntries.map((entry) => entry.correctsId));
  const keptEntries = getEffectiveEntries(entries).filter(({ id }) => !replacedIds.has(id));
  for (const [index, entry] of addedEntries.entries()) {
    const endMs = entry.end ? Date.parse(entry.end) : now;
    const overlappedEntry = [...keptEntries, ...addedEntries.slice(0, index)].find(
      (other) => Date.parse(other.start) < endMs && Date.parse(entry.start) < getEndMs(other),
    );
    if (overlappedEntry) return { type: 'overlap', entry: overlappedEntry };
  }
  return null;
}
