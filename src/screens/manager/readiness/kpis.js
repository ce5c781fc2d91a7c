import { formatCount, formatInteger } from '../../../utils/format';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

/** A share is 0% or 100% only when it is exactly that, so that rounding hides no missed record. */
function roundShare(share) {
  const percent = Math.round(share * 100);
  return share > 0 && share < 1 ? Math.min(Math.max(percent, 1), 99) : percent;
}

function formatRepairTime(minutes) {
  if (minutes < HOUR_MINUTES) return `${Math.round(minutes)} min`;
  if (minutes < 2 * DAY_MINUTES) return `${roundTo(minutes / HOUR_MINUTES, 1)} h`;
  return `${roundTo(minutes / DAY_MINUTES, 1)} days`;
}

const roundRate = (rate) => Number(rate.toPrecision(2));
const toRatePer100Days = (ratePerDay) => roundRate(ratePerDay * 100);

// roundValue gives the number that is shown, so that a change agrees with the two figures.
const SHARE_UNIT = {
  chartMaximum: 1,
  isHigherBetter: true,
  roundValue: roundShare,
  formatValue: (share) => `${roundShare(share)}%`,
  formatChange: (points, isUp) => `${isUp ? 'Up' : 'Down'} ${formatCount(points, 'point')}`,
};

const REPAIR_TIME_UNIT = {
  isHigherBetter: false,
  roundValue: Math.round,
  formatValue: formatRepairTime,
  formatChange: (minutes, isUp) => `${formatRepairTime(minutes)} ${isUp ? 'slower' : 'faster'}`,
};

const RATE_UNIT = {
  isHigherBetter: false,
  roundValue: toRatePer100Days,
  formatValue: (ratePerDay) => String(toRatePer100Days(ratePerDay)),
  formatChange: (rate, isUp) => `${isUp ? 'Up' : 'Down'} ${roundRate(rate)}`,
};

function describeShare({ numerator, denominator }, noun) {
  return `${formatInteger(numerator)} of ${formatCount(denominator, noun)}`;
}

/** Each name is a field of the API's ReadinessPeriod. */
export const KPIS = [
  {
    name: 'preTrips',
    recordType: 'pre-trips',
    title: 'Shifts with a signed pre-trip',
    shortTitle: 'Pre-trips',
    icon: 'clipboard-check-outline',
    unit: SHARE_UNIT,
    describeFigure: (figure) => describeShare(figure, 'shift'),
    emptyMessage: 'No shifts started',
    definition: 'Each vehicle needs a pre-trip on each day it is driven. Missed ones come first.',
  },
  {
    name: 'repairs',
    recordType: 'repairs',
    title: 'Time to repair defects',
    shortTitle: 'Repairs',
    icon: 'wrench-outline',
    unit: REPAIR_TIME_UNIT,
    describeFigure: ({ denominator }) => `Average of ${formatCount(denominator, 'repair')}`,
    emptyMessage: 'No defects repaired',
    definition: 'From the first report to the signed repair. The slowest come first.',
  },
  {
    name: 'services',
    recordType: 'services',
    title: 'Services done on time',
    shortTitle: 'Services',
    icon: 'calendar-check-outline',
    unit: SHARE_UNIT,
    describeFigure: (figure) => describeShare(figure, 'service'),
    emptyMessage: 'No scheduled services',
    definition: 'On time means by the due date and distance. Overdue vehicles count as late.',
  },
  {
    name: 'breaches',
    recordType: 'breaches',
    title: 'Possible fatigue breaches per 100 work days',
    shortTitle: 'Fatigue',
    icon: 'timer-alert-outline',
    unit: RATE_UNIT,
    describeFigure: ({ numerator, denominator }) =>
      `${formatInteger(numerator)} in ${formatCount(denominator, 'work day')}`,
    emptyMessage: 'No work days',
    definition: 'Counted under standard hours. One that a correction removed is left out.',
  },
  {
    name: 'diaryDays',
    recordType: 'diary-days',
    title: 'Diary days confirmed',
    shortTitle: 'Diaries',
    icon: 'notebook-check-outline',
    unit: SHARE_UNIT,
    describeFigure: (figure) => describeShare(figure, 'work day'),
    emptyMessage: 'No days to confirm',
    definition: 'Work days that the driver has signed. Unconfirmed ones come first.',
  },
];

export function getKpi(name) {
  return KPIS.find((kpi) => kpi.name === name);
}

export function formatKpiValue(kpi, period) {
  const { value } = period[kpi.name];
  return value === null ? 'No data' : kpi.unit.formatValue(value);
}

export function describeKpiFigure(kpi, period) {
  const figure = period[kpi.name];
  return figure.value === null ? kpi.emptyMessage : kpi.describeFigure(figure);
}

/** Returns a Pill's props, or null when either period has no data. */
export function getChangeBadge({ name, unit }, period, previousPeriod) {
  const values = [period[name].value, previousPeriod?.[name].value ?? null];
  if (values.includes(null)) return null;
  const change = unit.roundValue(values[0]) - unit.roundValue(values[1]);
  if (change === 0) return { label: 'No change', tone: 'neutral' };
  const isUp = change > 0;
  return {
    label: unit.formatChange(Math.abs(change), isUp),
    icon: isUp ? 'arrow-top-right' : 'arrow-bottom-right',
    tone: isUp === unit.isHigherBetter ? 'success' : 'warning',
  };
}

/** Returns the period that starts on the day `from`, or else the current one. */
export function findPeriod(periods, from) {
  return periods.find((period) => period.from === from) ?? periods.at(-1);
}
