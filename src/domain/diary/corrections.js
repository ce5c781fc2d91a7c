/**
 * Each function returns the entries of one correction, the driver's own change first. They take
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
function buildContinuation(entry, changes) {
  return buildReplacement(entry, { startOdo: null, lat: null, lng: null, note: null, ...changes });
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

/** Adds an entry in unrecorded time, or inside a different activity, which then resumes. */
export function planMissedEntry(effectiveEntries, fields) {
  const missedEntry = { id: createId(), ...fields };
  const [startMs, endMs] = [Date.parse(fields.start), Date.parse(fields.end)];
  const surrounding = effectiveEntries.find(
    (entry) =>
      Date.parse(entry.start) <= startMs &&
      endMs <= getEndMs(entry) &&
      (entry.activity !== fields.activity || entry.isOtherEmployer !== fields.isOtherEmployer),
  );
  if (!surrounding) return [missedEntry];

  const hasPartBefore = Date.parse(surrounding.start) < startMs;
  const hasPartAfter = endMs < getEndMs(surrounding);
  const correctsId = hasPartBefore ? null : surrounding.id;
  const vehicleId = fields.isOtherEmployer ? null : surrounding.vehicleId;
  return [
    { ...missedEntry, correctsId, vehicleId },
    hasPartBefore && buildReplacement(surrounding, { end: fields.start }),
    hasPartAfter && buildContinuation(surrounding, { start: fields.end, correctsId: null }),
  ].filter(Boolean);
}
