import { RULES } from '../domain/fatigue/rules';
import { formatCount, formatMinutes, formatRelativeDay, formatTime } from './format';
import { getDayKey } from './time';

/** Each follows "in": "12 h of work in any 24 hours". */
export const RULE_PERIOD_NAMES = {
  '5.5h': '5½ hours',
  '8h': '8 hours',
  '11h': '11 hours',
  '24h': '24 hours',
  '7d': '7 days',
  '14d': '14 days',
  rolling24h: 'any 24 hours',
};

export const RULE_NAMES = {
  '5.5h': '5½-hour limit',
  '8h': '8-hour limit',
  '11h': '11-hour limit',
  '24h': '24-hour limit',
  '7d': '7-day limit',
  '14d': '14-day limit',
  rolling24h: 'Rolling 24-hour limit',
};

export const RISK_CATEGORY_BADGES = {
  minor: { label: 'Minor', tone: 'warning' },
  substantial: { label: 'Substantial', tone: 'warning' },
  severe: { label: 'Severe', tone: 'danger' },
  critical: { label: 'Critical', tone: 'danger' },
};

export const DUTY_STATUS_BADGES = {
  off: { label: 'Off', tone: 'neutral' },
  work: { label: 'On duty', tone: 'success', icon: 'package-variant-closed' },
  drive: { label: 'Driving', tone: 'success', icon: 'steering' },
  rest: { label: 'Resting', tone: 'primary', icon: 'coffee-outline' },
};

/** activity is null or undefined when the diary does not give one. */
export function getDutyStatusBadge({ activity, isOnShift }) {
  if (!activity) return DUTY_STATUS_BADGES[isOnShift ? 'work' : 'off'];
  return DUTY_STATUS_BADGES[activity === 'rest' && !isOnShift ? 'off' : activity];
}

/** "15 min over the 5½-hour limit", "1 h short of 7 h rest in 24 hours" */
export function describeBreach({ rule, kind, actualMinutes, nightRestCount }) {
  const { maxWorkMinutes, minRestMinutes, minNightRestCount } = RULES.find(({ id }) => id === rule);
  const period = RULE_PERIOD_NAMES[rule];
  if (kind === 'max_work') {
    return `${formatMinutes(actualMinutes - maxWorkMinutes)} over the ${RULE_NAMES[rule]}`;
  }
  if (kind === 'min_rest') {
    const shortfall = formatMinutes(minRestMinutes - actualMinutes);
    return `${shortfall} short of ${formatMinutes(minRestMinutes)} rest in ${period}`;
  }
  return nightRestCount < minNightRestCount
    ? `${formatCount(nightRestCount, 'night rest')} in ${period}, not ${minNightRestCount}`
    : `No night rests on consecutive days in ${period}`;
}

/** "1:55 pm" today, otherwise "1:55 am tomorrow" or "1:55 am Mon 11 Jan". */
export function formatDueTime(instant, now, timeZone) {
  const day = formatRelativeDay(getDayKey(instant, timeZone), getDayKey(now, timeZone));
  // The no-break space keeps "pm" on the line of its time.
  const time = formatTime(instant, timeZone).replace(' ', '\u00A0');
  if (day === 'Today') return time;
  return `${time} ${['Tomorrow', 'Yesterday'].includes(day) ? day.toLowerCase() : day}`;
}

/** "15 min break", "7 h rest" */
export function describeRest(minutes) {
  return `${formatMinutes(minutes)} ${minutes <= 60 ? 'break' : 'rest'}`;
}
