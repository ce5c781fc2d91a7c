import { addDaysToKey, getInstant } from '../../utils/time';
import { getEffectiveEntries } from './entries';

/** Returns what entries record within a period, as text that is equal when the records are. */
function serializePeriod(entries, startMs, endMs) {
  return getEffectiveEntries(entries)
    .map((entry) => [
      Math.max(Date.parse(entry.start), startMs),
      Math.min(entry.end ? Date.parse(entry.end) : endMs, endMs),
      entry.activity,
      entry.isStationary,
      entry.isOtherEmployer,
    ])
    .filter(([clippedStartMs, clippedEndMs]) => clippedStartMs < clippedEndMs)
    .join(';');
}

/** Returns a day's confirmation and whether its work and rest have changed since, or null. */
export function getDayConfirmation(diary, dayKey, timeZone) {
  const confirmation = diary.confirmations.findLast(({ date }) => date === dayKey);
  if (!confirmation) return null;

  const confirmedAtMs = Date.parse(confirmation.confirmedAt);
  const confirmedEntries = diary.entries.filter(
    (entry) => Date.parse(entry.recordedAt) <= confirmedAtMs,
  );
  const startMs = getInstant(dayKey, '00:00', timeZone);
  const endMs = getInstant(addDaysToKey(dayKey, 1), '00:00', timeZone);
  const isChangedSince =
    serializePeriod(confirmedEntries, startMs, endMs) !==
    serializePeriod(diary.entries, startMs, endMs);
  return { ...confirmation, isChangedSince };
}
