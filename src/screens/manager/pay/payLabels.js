import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  formatCount,
  formatKm,
  formatMinutes,
  formatMoney,
  formatWeekday,
} from '../../../utils/format';

const UNKNOWN = 'Unknown';

export const PAY_STATUS_BADGES = {
  review: { label: 'Review', tone: 'danger' },
  flagged: { label: 'Flagged', tone: 'warning' },
  draft: { label: 'Draft', tone: 'neutral' },
  approved: { label: 'Approved', tone: 'success' },
};

export const BLOCKER_LABELS = {
  pay_entry_open: 'Still working',
  pay_shift_open: 'Shift still open',
  pay_rate_missing: 'No pay rate',
  pay_distance_unknown: 'Distance unknown',
};

const getSign = (value) => (value < 0 ? '−' : '+');

export function formatHours(hours) {
  return hours === 0 ? '0 h' : formatMinutes(Math.round(hours * 60));
}

export function formatDistance(distanceKm) {
  return distanceKm === null ? UNKNOWN : formatKm(distanceKm);
}

export function formatEarnings(earnings) {
  return earnings ? formatMoney(earnings.amount) : UNKNOWN;
}

/** "+$120.00" */
export function formatMoneyChange(amount) {
  return getSign(Number(amount)) + formatMoney(Math.abs(Number(amount)));
}

/** "Mon 11 Jan", "11 Jan – 17 Jan" */
export function formatPeriod(from, to) {
  if (from === to) return formatWeekday(from);
  return [from, to].map((dayKey) => format(parseISO(dayKey), 'd MMM')).join(' – ');
}

/** "+1 h", or null when the hours match. */
export function formatHoursVariance({ rosterHours, diaryHours }) {
  const minutes = Math.round((diaryHours - rosterHours) * 60);
  return minutes === 0 ? null : getSign(minutes) + formatMinutes(Math.abs(minutes));
}

/** "+2.6%", or null when the distances match or one is unknown. */
export function formatKmVariance({ plannedKm, actualKm }) {
  if (plannedKm === null || actualKm === null || plannedKm === actualKm) return null;
  if (plannedKm === 0) return `+${formatKm(actualKm)}`;
  const percent = ((actualKm - plannedKm) / plannedKm) * 100;
  return `${getSign(percent)}${Number(Math.abs(percent).toFixed(1))}%`;
}

/** "$320.00 ordinary + $120.00 overtime + $100.00 distance" */
export function describeEarnings({ ordinaryAmount, overtimeAmount, distanceAmount }) {
  const parts = { ordinary: ordinaryAmount, overtime: overtimeAmount, distance: distanceAmount };
  const paidParts = Object.entries(parts).filter(([, amount]) => Number(amount) > 0);
  if (paidParts.length === 0) return 'Nothing to pay';
  return paidParts.map(([name, amount]) => `${formatMoney(amount)}\u00A0${name}`).join(' +\u00A0');
}

/** Returns the main reason for which a line needs attention. */
export function describeAttention(line) {
  if (line.revised) return 'Changed since approval';
  if (line.blockers.length > 0) return BLOCKER_LABELS[line.blockers[0]];
  if (line.hasHoursVariance) {
    if (line.rosterHours === 0) return 'Not on the roster';
    const hours = line.diaryHours - line.rosterHours;
    return `${formatHours(Math.abs(hours))} ${hours > 0 ? 'over' : 'under'} the roster`;
  }
  if (line.hasKmVariance) return `${formatKmVariance(line)} on the planned distance`;
  if (line.varianceDates.length > 0) {
    return `${formatCount(line.varianceDates.length, 'day')} off the plan`;
  }
  return 'Flagged with a note';
}
