import { addDaysToKey, getDayKey, getInstant } from '../../utils/time';
import { DIARY_DAY_COUNT, getEffectiveEntries } from './entries';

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

/** Returns whether an entry, or the one that it replaced, starts before endMs. */
function canAffectTimeBefore(entries, entry, endMs) {
  const original = entry.correctsId && entries.find(({ id }) => id === entry.correctsId);
  return [entry, original].some((each) => each && Date.parse(each.start) < endMs);
}

/** Returns a day's confirmation and whether its work and rest have changed since, or null. */
export function getDayConfirmation(diary, dayKey, timeZone) {
  const confirmation = diary.confirmations.findLast(({ date }) => date === dayKey);
  if (!confirmation) return null;

  const confirmedAtMs = Date.parse(confirmation.confirmedAt);
  const isConfirmed = (entry) => Date.parse(entry.recordedAt) <= confirmedAtMs;
  const startMs = getInstant(dayKey, '00:00', timeZone);
  const endMs = getInstant(addDaysToKey(dayKey, 1), '00:00', timeZone);
  const { entries } = diary;
  // The first test spares almost every day the two sorts of the second.
  const isChangedSince =
    entries.some((entry) => !isConfirmed(entry) && canAffectTimeBefore(entries, entry, endMs)) &&
    serializePeriod(entries.filter(isConfirmed), startMs, endMs) !==
      serializePeriod(entries, startMs, endMs);
  return { ...confirmation, isChangedSince };
}

/** Returns the latest day before today on which work started, unless it is confirmed as it stands. */
export function findDayToConfirm(diary, todayKey, timeZone) {
  const todayStartMs = getInstant(todayKey, '00:00', timeZone);
  const firstDayStartMs = getInstant(addDaysToKey(todayKey, -DIARY_DAY_COUNT), '00:00', timeZone);
  const lastWork = getEffectiveEntries(diary.entries).findLast(
    ({ activity, start }) => activity !== 'rest' && Date.parse(start) < todayStartMs,
  );
  if (!lastWork || Date.parse(lastWork.start) < firstDayStartMs) return null;
  const dayKey = getDayKey(lastWork.start, timeZone);
  const confirmation = getDayConfirmation(diary, dayKey, timeZone);
  return confirmation && !confirmation.isChangedSince ? null : dayKey;
}
