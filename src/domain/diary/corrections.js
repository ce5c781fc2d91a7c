/**
 * Each plan function returns the entries of one correction, the driver's own change first. They take
 * the diary's effective entries, and leave what cannot be fitted for findConflict to name.
 */

import { createId } from '../../utils/ids';
import { getEndMs } from './conflicts';

function buildReplacement(entry, changes) {
  const { activity, start, end, startOdo, lat, lng, vehicleId, note } = entry;
  const { isStationary, isOtherEmployer } = entry;
  return {
    ...{ activity, start, end, startOdo, lat, lng, vehicleId, note, isStationary, isOtherEmployer },
    id: createId(),
    correctsId: entry.id,
    ...changes,
  };
}

/** The odometer and position at the new start are unknown. */
function buildContinuation(entry, start) {
  const unknownDetails = { startOdo: null, lat: null, lng: null, note: null };
  return buildReplacement(entry, { ...unknownDetails, start, correctsId: null });
}

function findAdjacentEntries(effectiveEntries, entry) {
  return {
    previous: effectiveEntries.find((other) => getEndMs(other) === Date.parse(entry.start)),
    next: effectiveEntries.find((other) => Date.parse(other.start) === getEndMs(entry)),
  };
}

/** Returns what follows the activity in progress when a correction gives it an end. */
export function getFollowingActivity(activity) {
  return activity === 'rest' ? 'work' : 'rest';
}

/** Changes an entry. An adjacent entry follows a boundary that moves. */
export function planCorrection(effectiveEntries, entry, changes) {
  const replacement = buildReplacement(entry, changes);
  const { start, end } = replacement;
  const [startMs, endMs] = [Date.parse(start), getEndMs(replacement)];
  const { previous, next } = findAdjacentEntries(effectiveEntries, entry);

  const newEntries = [replacement];
  if (previous && startMs !== getEndMs(previous) && startMs > Date.parse(previous.start)) {
    newEntries.push(buildReplacement(previous, { end: start }));
  }
  if (next && endMs !== Date.parse(next.start) && endMs < getEndMs(next)) {
    newEntries.push(buildReplacement(next, { start: end }));
  }
  if (end && !entry.end) {
    const activity = getFollowingActivity(replacement.activity);
    newEntries.push({ id: createId(), activity, start: end, vehicleId: entry.vehicleId });
  }
  return newEntries;
}

/** Removes an entry. The adjacent entry before it continues in its place. */
export function planRemoval(effectiveEntries, entry) {
  const { previous } = findAdjacentEntries(effectiveEntries, entry);
  const removal = buildReplacement(entry, { isRemoved: true });
  return previous ? [removal, buildReplacement(previous, { end: entry.end })] : [removal];
}

function listOverlappedEntries(effectiveEntries, { start, end }) {
  return effectiveEntries.filter(
    (entry) => Date.parse(entry.start) < Date.parse(end) && Date.parse(start) < getEndMs(entry),
  );
}

function isSurrounding(entry, { start, end }) {
  return Date.parse(entry.start) <= Date.parse(start) && Date.parse(end) <= getEndMs(entry);
}

/** Returns the entries that leave what lies outside start and end of an overlapped entry. */
function planTrim(entry, { start, end }) {
  const hasPartBefore = Date.parse(entry.start) < Date.parse(start);
  const hasPartAfter = Date.parse(end) < getEndMs(entry);
  if (hasPartBefore && hasPartAfter) {
    return [buildReplacement(entry, { end: start }), buildContinuation(entry, end)];
  }
  if (hasPartBefore) return [buildReplacement(entry, { end: start })];
  return [buildReplacement(entry, hasPartAfter ? { start: end } : { isRemoved: true })];
}

/** Adds an entry. Those that it overlaps are shortened, split or removed to make room. */
export function planMissedEntry(effectiveEntries, fields) {
  const overlappedEntries = listOverlappedEntries(effectiveEntries, fields);
  const vehicleId = fields.isOtherEmployer ? null : (overlappedEntries[0]?.vehicleId ?? null);
  const missedEntry = { id: createId(), ...fields, vehicleId };
  const isAlreadyRecorded = overlappedEntries.some(
    (entry) =>
      isSurrounding(entry, fields) &&
      entry.activity === fields.activity &&
      entry.isOtherEmployer === fields.isOtherEmployer &&
      entry.isStationary === fields.isStationary,
  );
  if (isAlreadyRecorded) return [missedEntry];
  return [missedEntry, ...overlappedEntries.flatMap((entry) => planTrim(entry, fields))];
}

/** Returns the entries whose start or end lies inside a missed entry. */
export function listCrossedEntries(effectiveEntries, missedEntry) {
  return listOverlappedEntries(effectiveEntries, missedEntry).filter(
    (entry) => !isSurrounding(entry, missedEntry),
  );
}
