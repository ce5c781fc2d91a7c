import { formatTime, formatWeekday } from './format';
import { getDayKey } from './time';

/** "5:19 am" for today, otherwise "Mon 11 Jan, 5:19 am". Unlike "Today 5:19 am", it fits mid-sentence. */
export function formatRecentTime(instant, now, timeZone) {
  const dayKey = getDayKey(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return dayKey === getDayKey(now, timeZone) ? time : `${formatWeekday(dayKey)}, ${time}`;
}
