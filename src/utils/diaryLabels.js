import {
  formatCoordinates,
  formatDateTime,
  formatKm,
  formatMinutes,
  formatTime,
  formatWeekday,
  formatZoneAbbreviation,
  joinDetails,
} from './format';
import { DAY_MS, getDayKey, MINUTE_MS, toEpochMs } from './time';

const STANDARD_DAY_MINUTES = DAY_MS / MINUTE_MS;

export const ACTIVITY_LABELS = { work: 'Work', drive: 'Drive', rest: 'Rest' };
export const ACTIVITY_ICONS = {
  work: 'package-variant-closed',
  drive: 'steering',
  rest: 'coffee-outline',
};
export const ACTIVITY_TONES = { work: 'warning', drive: 'primary', rest: 'success' };

export const GAP_LABELS = { unrecorded: 'Not recorded', unknown: 'Unknown' };
export const GAP_EXPLANATIONS = {
  unrecorded: 'Counted as rest',
  unknown: 'Before this diary began',
};

export const DIARY_LEGAL_NOTICE =
  'Haulbook is not approved by the NHVR, so it does not replace your written work diary.';

/** "AEDT", or "AEDT to AEST" on the day that the clocks change. */
export function describeDayZone({ startMs, endMs, timeZone }) {
  const abbreviations = [startMs, endMs].map((instant) =>
    formatZoneAbbreviation(instant, timeZone),
  );
  return [...new Set(abbreviations)].join(' to ');
}

/** Returns null on a 24-hour day. */
export function describeClockChange({ minutes }) {
  if (minutes === STANDARD_DAY_MINUTES) return null;
  const change = minutes < STANDARD_DAY_MINUTES ? 'starts' : 'ends';
  return `Daylight saving ${change}: this day lasts ${formatMinutes(minutes)}.`;
}

/** Returns a dash on a day with no entries, whose totals are not known to be zero. */
export function formatDayTotal({ rows, totals }, totalName) {
  return rows.length > 0 ? formatMinutes(totals[totalName]) : '–';
}

/** "Rest 8 h, Work 45 min, Drive 6 h, Not recorded 2 h" */
export function describeDayTotals({ totals }) {
  return Object.entries({ ...ACTIVITY_LABELS, ...GAP_LABELS })
    .filter(([kind]) => kind in ACTIVITY_LABELS || totals[kind] > 0)
    .map(([kind, label]) => `${label} ${formatMinutes(totals[kind])}`)
    .join(', ');
}

export function getConfirmationBadge({ confirmation, isToday, rows, totals }) {
  if (confirmation?.isChangedSince) {
    return { label: 'Changed since confirmed', tone: 'warning', icon: 'pencil-outline' };
  }
  if (confirmation) return { label: 'Confirmed', tone: 'success', icon: 'check' };
  if (isToday) return { label: 'In progress', tone: 'primary', icon: 'timer-outline' };
  if (rows.length === 0) return { label: 'No entries', tone: 'neutral', icon: 'minus' };
  if (totals.workAndDrive === 0) return { label: 'No work', tone: 'neutral', icon: 'minus' };
  return { label: 'Not confirmed', tone: 'warning', icon: 'draw' };
}

export function describeConfirmation({ confirmation, timeZone }, driverName) {
  if (!confirmation) return `${driverName} has not signed this day.`;
  const signed = `Signed by ${driverName}, ${formatDateTime(confirmation.confirmedAt, timeZone)}.`;
  return confirmation.isChangedSince ? `${signed} The diary was changed afterwards.` : signed;
}

/** "8:40 am". It names the weekday outside day, and the zone when the clocks change on day. */
export function formatTimeInDay(instant, day) {
  const instantMs = toEpochMs(instant);
  if (instantMs === day.endMs) return 'midnight';
  const time = formatTime(instantMs, day.timeZone);
  if (instantMs < day.startMs || instantMs > day.endMs) {
    return `${formatWeekday(getDayKey(instantMs, day.timeZone))} ${time}`;
  }
  if (day.minutes === STANDARD_DAY_MINUTES) return time;
  return `${time} ${formatZoneAbbreviation(instantMs, day.timeZone)}`;
}

/** "8:40 am – 9:10 am" or "since 9:10 am", for a row or gap of day. */
export function describeBlockTimes({ startMs, endMs, isOpen }, day) {
  const start = formatTimeInDay(startMs, day);
  return isOpen ? `since ${start}` : `${start} – ${formatTimeInDay(endMs, day)}`;
}

/** "Began Sun 10 Jan 6:05 pm", for a row that crosses midnight; otherwise an empty string. */
export function describeMidnightCrossing({ entry, startsEarlier, endsLater }, day) {
  const continuation = entry.end ? `Ended ${formatTimeInDay(entry.end, day)}` : 'Still going';
  return joinDetails(
    startsEarlier && `Began ${formatTimeInDay(entry.start, day)}`,
    endsLater && continuation,
  );
}

/** "XB18RD · 268,914 km" */
export function describeEntryVehicle({ rego, startOdo }) {
  return joinDetails(rego, startOdo !== null && formatKm(startOdo));
}

function listEntryQualifiers({ activity, isOtherEmployer, isStationary }) {
  return [
    isOtherEmployer && 'Another employer',
    activity === 'rest' && !isStationary && 'Not stationary',
  ].filter(Boolean);
}

/** Returns the badges of a row: its qualifiers, then how it was changed. */
export function listRowBadges({ entry, isAfterConfirmation }) {
  return [
    ...listEntryQualifiers(entry).map((label) => ({ label, tone: 'neutral' })),
    entry.correctsId && { label: 'Corrected · original kept', tone: 'primary' },
    isAfterConfirmation && { label: 'Made after confirmation', tone: 'warning' },
  ].filter(Boolean);
}

function listDetails(entry) {
  return [describeEntryVehicle(entry), formatCoordinates(entry), entry.note && `“${entry.note}”`];
}

/** Leaves out the details that the entry in force repeats. */
function describeVersion(entry, currentEntry, day) {
  const currentDetails = currentEntry.isRemoved ? [] : listDetails(currentEntry);
  const start = formatTimeInDay(entry.start, day);
  const times =
    entry.end === null ? `from ${start}` : `${start} – ${formatTimeInDay(entry.end, day)}`;
  return joinDetails(
    `${ACTIVITY_LABELS[entry.activity]} ${times}`,
    ...listEntryQualifiers(entry),
    ...listDetails(entry).filter((detail) => !currentDetails.includes(detail)),
  );
}

function getChangeVerb({ correctsId, isRemoved }) {
  if (isRemoved) return 'Removed';
  return correctsId ? 'Corrected' : 'Added';
}

/** "Work entry removed" or "Work entry moved to Sun 10 Jan", for one of a day's formerRows. */
export function describeFormerRow({ entry, originals }, day) {
  const change = entry.isRemoved
    ? 'removed'
    : `moved to ${formatWeekday(getDayKey(entry.start, day.timeZone))}`;
  return `${ACTIVITY_LABELS[originals.at(-1).activity]} entry ${change}`;
}

/** Returns one line for each earlier version of a row and each reason given, oldest first. */
export function listHistoryLines({ entry, originals }, day) {
  return [...originals, entry].flatMap((version, index) => {
    const recordedAt = formatDateTime(version.recordedAt, day.timeZone);
    const reasonLine = version.reason && {
      label: `${getChangeVerb(version)} ${recordedAt}`,
      text: version.reason,
    };
    const versionLine = version !== entry && {
      label: index === 0 ? 'Original' : 'Changed to',
      text: describeVersion(version, entry, day),
    };
    return [reasonLine, versionLine].filter(Boolean);
  });
}
