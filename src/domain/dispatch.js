import { MINUTE_MS, toEpochMs } from '../utils/time';

const LOAD_FIELD_NAMES = ['consignmentNo', 'items', 'weightKg'];

export function isRunSheetOpen({ shiftStatus }) {
  return shiftStatus === 'planned' || shiftStatus === 'active';
}

/** Whether the stop failed, or its shift ended without it. */
export function canRebookStop({ status }, runSheet) {
  return status === 'failed' || (status !== 'delivered' && !isRunSheetOpen(runSheet));
}

/** Returns the whole minutes between a window's end and the arrival, or now while one is awaited. */
export function computeLateMinutes(stop, runSheet, nowMs) {
  const isAwaited = stop.status === 'pending' && isRunSheetOpen(runSheet);
  const arrival = isAwaited ? nowMs : (stop.arrivedAt ?? stop.deliveredAt);
  if (!stop.windowEnd || !arrival) return 0;
  return Math.max(Math.floor((toEpochMs(arrival) - toEpochMs(stop.windowEnd)) / MINUTE_MS), 0);
}

/** Returns the names of the load fields whose counted value differs from a planned one. */
export function listLoadDifferences(stop) {
  const normalizeValue = (value) => String(value).toLowerCase();
  return LOAD_FIELD_NAMES.filter((name) => {
    const counted = stop.loadSheet?.[name] ?? null;
    return (
      counted !== null &&
      stop[name] !== null &&
      normalizeValue(counted) !== normalizeValue(stop[name])
    );
  });
}

/** Sums the planned weights. weightKg is null when no stop has one. */
export function sumPlannedLoad(stops) {
  const weights = stops.map((stop) => stop.weightKg).filter((weightKg) => weightKg !== null);
  return {
    weightKg: weights.length > 0 ? weights.reduce((sum, weightKg) => sum + weightKg) : null,
    unweighedStopCount: stops.length - weights.length,
  };
}

export function sumProgress(runSheets) {
  const getTotal = (name) => runSheets.reduce((total, { progress }) => total + progress[name], 0);
  return {
    stopCount: getTotal('stopCount'),
    completedCount: getTotal('completedCount'),
    deliveredCount: getTotal('deliveredCount'),
    failedCount: getTotal('failedCount'),
  };
}

/** Sorts run-sheets with failed stops first and finished ones last, otherwise keeping their order. */
export function sortByUrgency(runSheets) {
  const isFinished = ({ progress }) => progress.currentStop === null;
  return [...runSheets].sort(
    (a, b) =>
      b.progress.failedCount - a.progress.failedCount ||
      Number(isFinished(a)) - Number(isFinished(b)),
  );
}

/** Orders stops by stopIds. Stops added since stopIds was taken go last; removed ones drop out. */
export function orderStops(stops, stopIds) {
  const getIndex = ({ id }) => (stopIds.includes(id) ? stopIds.indexOf(id) : stopIds.length);
  return [...stops].sort((a, b) => getIndex(a) - getIndex(b));
}
