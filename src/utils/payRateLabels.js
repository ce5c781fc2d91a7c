import { joinDetails } from './format';

const RATE_FORMAT = new Intl.NumberFormat('en-AU', {
  style: 'currency',
  currency: 'AUD',
  maximumFractionDigits: 4,
});

/** "$40.00", "$0.5125": a rate keeps its fractions of a cent. */
export function formatRate(dollars) {
  return RATE_FORMAT.format(Number(dollars));
}

/** "$40.00/h · $0.50/km" */
export function describeRateAmounts({ hourly, perKm }) {
  return joinDetails(
    Number(hourly) > 0 && `${formatRate(hourly)}/h`,
    Number(perKm) > 0 && `${formatRate(perKm)}/km`,
  );
}

/** "1.5× after 8 h" */
export function describeOvertime({ overtimeMultiplier, overtimeAfterHours }) {
  return `${Number(overtimeMultiplier)}× after ${Number(overtimeAfterHours)} h`;
}
