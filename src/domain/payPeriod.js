import { addDaysToKey, countDaysBetween } from '../utils/time';

/** @typedef {{kind: 'day' | 'week' | 'fortnight' | 'custom', from: string, to: string}} PayPeriod */

export const MAX_PAY_PERIOD_DAYS = 62;
const WEEK_DAYS = 7;
const DAY_COUNTS_BY_KIND = { week: WEEK_DAYS, fortnight: 2 * WEEK_DAYS };

function getSundayKey(dayKey) {
  const daysSinceSunday = new Date(`${dayKey}T00:00:00Z`).getUTCDay();
  return addDaysToKey(dayKey, (WEEK_DAYS - daysSinceSunday) % WEEK_DAYS);
}

export function countPeriodDays({ from, to }) {
  return countDaysBetween(from, to) + 1;
}

/** Returns dayKey itself, or the week or fortnight that ends with its Monday-to-Sunday week. */
export function buildPayPeriod(kind, dayKey) {
  if (kind === 'day') return { kind, from: dayKey, to: dayKey };
  const to = getSundayKey(dayKey);
  return { kind, from: addDaysToKey(to, 1 - DAY_COUNTS_BY_KIND[kind]), to };
}

export function getLastFullWeek(todayKey) {
  return buildPayPeriod('week', addDaysToKey(todayKey, -WEEK_DAYS));
}

/** direction is -1 for the previous period of the same length, and 1 for the next. */
export function getAdjacentPeriod(period, direction) {
  const dayCount = direction * countPeriodDays(period);
  return {
    ...period,
    from: addDaysToKey(period.from, dayCount),
    to: addDaysToKey(period.to, dayCount),
  };
}
