import { formatTime, formatTimeRange, joinDetails } from './format';

const WEIGHT_FORMAT = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 2 });

export const STOP_STATUS_BADGES = {
  pending: { label: 'To do', tone: 'neutral' },
  arrived: { label: 'Arrived', tone: 'primary' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

/** "12:30 – 1:30 pm", "From 9:00 am", "By 2:00 pm", or null for a stop with no window. */
export function formatStopWindow({ windowStart, windowEnd }, timeZone) {
  if (windowStart && windowEnd) {
    const range = formatTimeRange(windowStart, windowEnd, timeZone);
    return range.replace(/ ([ap]m)( – .* \1)$/, '$2');
  }
  if (windowStart) return `From ${formatTime(windowStart, timeZone)}`;
  return windowEnd ? `By ${formatTime(windowEnd, timeZone)}` : null;
}

/** "6,400 kg", or null for an unknown weight. */
export function formatWeight(weightKg) {
  return weightKg === null ? null : `${WEIGHT_FORMAT.format(weightKg)} kg`;
}

/** "8 pallets · 6,400 kg", for a stop or a load sheet. Empty when neither is known. */
export function describeLoad({ items, weightKg }) {
  return joinDetails(items, formatWeight(weightKg));
}

/** "2 of 5 delivered · 1 failed" */
export function describeProgress({ stopCount, deliveredCount, failedCount }) {
  return joinDetails(
    `${deliveredCount} of ${stopCount} delivered`,
    failedCount > 0 && `${failedCount} failed`,
  );
}

/** "Signed 7:52 am", "Arrived 7:40 am", the time and reason of a failure, or null. */
export function describeStopOutcome(stop, timeZone) {
  if (stop.status === 'delivered') {
    const verb = stop.pods[0]?.unavailableReason ? 'Left unsigned' : 'Signed';
    return `${verb} ${formatTime(stop.deliveredAt, timeZone)}`;
  }
  if (stop.status === 'failed') {
    return joinDetails(formatTime(stop.failedAt, timeZone), stop.failureReason);
  }
  return stop.arrivedAt ? `Arrived ${formatTime(stop.arrivedAt, timeZone)}` : null;
}
