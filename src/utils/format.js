import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  addDaysToKey,
  DAY_MS,
  getDayKey,
  getOffsetMs,
  getWallClock,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from './time';

const MAX_EXCERPT_LENGTH = 160;
const INTEGER_FORMAT = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 0 });
const MONEY_FORMAT = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

// By standard offset in minutes. Hermes has no Intl data for these abbreviations.
const AUSTRALIAN_ZONE_PREFIXES = { 480: 'AW', 525: 'ACW', 570: 'AC', 600: 'AE', 630: 'LH' };

/** "5:19 am", from HH:mm. */
export function formatTimeOfDay(timeOfDay) {
  const [hourText, minuteText] = timeOfDay.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "5:19 am" */
export function formatTime(instant, timeZone) {
  return formatTimeOfDay(getWallClock(instant, timeZone).timeOfDay);
}

/** "5:10 am – 4:00 pm" */
export function formatTimeRange(start, end, timeZone) {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** "11 Jan 2027, 5:19 am" */
export function formatDateTime(instant, timeZone) {
  const { dayKey, timeOfDay } = getWallClock(instant, timeZone);
  return `${formatDate(dayKey)}, ${formatTimeOfDay(timeOfDay)}`;
}

/** "6 Feb 2027" */
export function formatDate(dayKey) {
  return format(parseISO(dayKey), 'd MMM yyyy');
}

/** "Mon 11 Jan" */
export function formatWeekday(dayKey) {
  return format(parseISO(dayKey), 'EEE d MMM');
}

/** "Monday 11 January 2027" */
export function formatLongDate(dayKey) {
  return format(parseISO(dayKey), 'EEEE d MMMM yyyy');
}

/** "AEDT" in an Australian zone, otherwise "UTC+13:00". */
export function formatZoneAbbreviation(instant, timeZone) {
  const offsetMinutes = getOffsetMs(instant, timeZone) / MINUTE_MS;
  const midwinter = Date.UTC(new Date(instant).getUTCFullYear(), 6);
  const standardMinutes = getOffsetMs(midwinter, timeZone) / MINUTE_MS;
  const prefix = timeZone.startsWith('Australia/') && AUSTRALIAN_ZONE_PREFIXES[standardMinutes];
  if (prefix) return `${prefix}${offsetMinutes === standardMinutes ? 'ST' : 'DT'}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${formatHoursAndMinutes(Math.abs(offsetMinutes))}`;
}

/** "Today", "Yesterday", "Tomorrow", "Mon 11 Jan", or the full date in another year. */
export function formatRelativeDay(dayKey, todayKey) {
  if (dayKey === todayKey) return 'Today';
  if (dayKey === addDaysToKey(todayKey, -1)) return 'Yesterday';
  if (dayKey === addDaysToKey(todayKey, 1)) return 'Tomorrow';
  const isSameYear = dayKey.slice(0, 4) === todayKey.slice(0, 4);
  return isSameYear ? formatWeekday(dayKey) : formatDate(dayKey);
}

/** "Today 5:19 am", "Mon 11 Jan 5:19 am" */
export function formatRelativeTime(instant, now, timeZone) {
  const day = formatRelativeDay(getDayKey(instant, timeZone), getDayKey(now, timeZone));
  return `${day} ${formatTime(instant, timeZone)}`;
}

/** "5:19 am" for today, otherwise "Mon 11 Jan, 5:19 am". Unlike "Today 5:19 am", it fits mid-sentence. */
export function formatRecentTime(instant, now, timeZone) {
  const dayKey = getDayKey(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return dayKey === getDayKey(now, timeZone) ? time : `${formatWeekday(dayKey)}, ${time}`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1:05" */
function formatHoursAndMinutes(totalMinutes) {
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}

/** "38 s" under a minute, otherwise as formatMinutes. */
export function formatDuration(durationMs) {
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / SECOND_MS)} s`;
  return formatMinutes(Math.floor(durationMs / MINUTE_MS));
}

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** "412,380" */
export function formatInteger(value) {
  return INTEGER_FORMAT.format(value);
}

/** "412,380 km" */
export function formatKm(distanceKm) {
  return `${formatInteger(distanceKm)} km`;
}

/** "-33.8024, 150.8513", or null for a record with no position. */
export function formatCoordinates({ lat, lng }) {
  return lat === null ? null : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** "$1,240.50" */
export function formatMoney(amount) {
  return MONEY_FORMAT.format(Number(amount));
}

/** "1 photo", "3 photos" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C" */
export function formatList(names) {
  if (names.length <= 1) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "22 Feb" */
export function formatDayAndMonth(dayKey) {
  return formatDate(dayKey).replace(/ \d{4}$/, '');
}

/** "22 Feb – 21 Mar 2027" */
export function formatDayRange({ from, to }) {
  if (from === to) return formatDate(to);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDayAndMonth(from) : formatDate(from)} – ${formatDate(to)}`;
}

/** Shortens a note for a summary row. A screen that shows the whole record shows all of it. */
export function formatExcerpt(text, maxLength = MAX_EXCERPT_LENGTH) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, maxLength).join('');
  return characters.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt;
}
