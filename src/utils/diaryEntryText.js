import { ACTIVITY_LABELS } from './diaryLabels';
import { getErrorMessage } from './errorMessages';
import { formatDuration, formatList, formatRelativeTime, formatTime } from './format';
import { getDayKey, toEpochMs } from './time';

/** "Today 8:40 am – 9:10 am", "Yesterday 6:05 pm – Today 5:30 am", "Today 9:10 am – now" */
export function describeEntryTimes({ start, end }, { now, timeZone }) {
  const startText = formatRelativeTime(start, now, timeZone);
  if (!end) return `${startText} – now`;
  const isSameDay = getDayKey(start, timeZone) === getDayKey(end, timeZone);
  const endText = isSameDay ? formatTime(end, timeZone) : formatRelativeTime(end, now, timeZone);
  return `${startText} – ${endText}`;
}

/** @param {import('../domain/diary/conflicts').DiaryConflict} conflict */
export function describeConflict({ type, entry }, { now, timeZone }) {
  if (type === 'order') return 'The end must be after the start.';
  if (type === 'future') return getErrorMessage({ code: 'diary_future_time' });
  if (type === 'size') return 'This covers too many entries. Check the dates.';
  const times = describeEntryTimes(entry, { now, timeZone });
  return `This overlaps your ${ACTIVITY_LABELS[entry.activity]} entry (${times}). Change the times, or correct that entry first.`;
}

/** Says how much of each activity a missed entry replaces in the entries that it crosses. */
export function describeReplacedTime(missedEntry, crossedEntries, { now, timeZone }) {
  const [startMs, endMs] = [missedEntry.start, missedEntry.end].map(toEpochMs);
  const replacedMsByActivity = {};
  for (const { activity, start, end } of crossedEntries) {
    const overlapMs =
      Math.min(toEpochMs(end ?? endMs), endMs) - Math.max(toEpochMs(start), startMs);
    replacedMsByActivity[activity] = (replacedMsByActivity[activity] ?? 0) + overlapMs;
  }
  const amounts = Object.entries(replacedMsByActivity).map(
    ([activity, durationMs]) => `${formatDuration(durationMs)} of ${ACTIVITY_LABELS[activity]}`,
  );
  const times = describeEntryTimes(missedEntry, { now, timeZone });
  return `${times} already holds ${formatList(amounts)}. The originals stay in your diary.`;
}
