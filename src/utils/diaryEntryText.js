import { ACTIVITY_LABELS } from './diaryLabels';
import { getErrorMessage } from './errorMessages';
import { formatList, formatRelativeTime, formatTime } from './format';
import { getDayKey } from './time';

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

/** Says what a missed entry does to the entries that it crosses. */
export function describeCrossedEntries(entries, { now, timeZone }) {
  const descriptions = entries.map(
    (entry) =>
      `${ACTIVITY_LABELS[entry.activity]} (${describeEntryTimes(entry, { now, timeZone })})`,
  );
  return `This overlaps ${formatList(descriptions)}. Only the time that overlaps is replaced, and the originals stay in your diary.`;
}
