import { toEpochMs } from '../utils/time';

export function isStopCompleted(stop) {
  return stop.status === 'delivered' || stop.status === 'failed';
}

/** The current stop is the one last arrived at, or else the first that is pending. */
export function computeProgress(stops) {
  const openStops = stops.filter((stop) => !isStopCompleted(stop));
  const arrivedStops = openStops
    .filter((stop) => stop.arrivedAt)
    .sort((a, b) => toEpochMs(b.arrivedAt) - toEpochMs(a.arrivedAt));
  const countStops = (status) => stops.filter((stop) => stop.status === status).length;
  return {
    stopCount: stops.length,
    completedCount: stops.length - openStops.length,
    deliveredCount: countStops('delivered'),
    failedCount: countStops('failed'),
    currentStop: arrivedStops[0] ?? openStops[0] ?? null,
  };
}

/** @returns {{stop: object, runSheet: object} | null} */
export function findStop(runSheets, stopId) {
  for (const runSheet of runSheets) {
    const stop = runSheet.stops.find(({ id }) => id === stopId);
    if (stop) return { stop, runSheet };
  }
  return null;
}

/** Returns the run-sheet of the driver's active or due shift, or else the last one dated today. */
export function findCurrentRunSheet({ runSheets, shift, todayKey }) {
  const shiftRunSheet = runSheets.find(({ id }) => id === shift?.id);
  return shiftRunSheet ?? runSheets.filter(({ date }) => date === todayKey).at(-1) ?? null;
}

function withStatus(stop) {
  if (stop.deliveredAt) return { ...stop, status: 'delivered' };
  return { ...stop, status: stop.failedAt ? 'failed' : 'arrived' };
}

function applyArrival(stop, { payload }) {
  return withStatus({ ...stop, arrivedAt: stop.arrivedAt ?? payload.arrivedAt });
}

function applyFailure(stop, { payload }) {
  return withStatus({ ...stop, failedAt: payload.failedAt, failureReason: payload.reason });
}

function applyLoadSheet(stop, { payload }) {
  const { id, capturedAt, consignmentNo, items, weightKg } = payload;
  // The server's copy of a kept photo says whether it can be downloaded.
  const photos = payload.photos.map(
    (photo) => stop.loadSheet?.photos.find((kept) => kept.id === photo.id) ?? photo,
  );
  return { ...stop, loadSheet: { id, capturedAt, consignmentNo, items, weightKg, photos } };
}

function applyPod(stop, { payload, localData }) {
  if (stop.pods.some((pod) => pod.id === payload.id)) return stop;
  const { id, capturedAt, receiverName, unavailableReason, photos } = payload;
  const pod = {
    id,
    capturedAt,
    receiverName,
    unavailableReason,
    photoCount: photos.length,
    driverName: localData.driverName,
  };
  return withStatus({
    ...stop,
    deliveredAt: stop.deliveredAt ?? capturedAt,
    pods: [...stop.pods, pod],
  });
}

const APPLY_BY_TABLE = {
  stop_arrivals: applyArrival,
  stop_failures: applyFailure,
  load_sheets: applyLoadSheet,
  pods: applyPod,
};

export function isStopItem(item) {
  return item.table in APPLY_BY_TABLE;
}

/** Returns the stop as it will be once the server has the outbox items. */
export function applyItemsToStop(stop, items) {
  return items
    .filter((item) => isStopItem(item) && item.status !== 'failed')
    .filter((item) => item.payload.stopId === stop.id)
    .reduce((result, item) => APPLY_BY_TABLE[item.table](result, item), stop);
}

/** As on the server, a removed stop that was completed regardless returns to the end of the list. */
function restoreCompletedStops(runSheet, items) {
  const stops = [...runSheet.stops];
  for (const { table, status, localData } of items) {
    const isCompletion = ['pods', 'stop_failures'].includes(table) && status !== 'failed';
    if (!isCompletion || localData.stop.runSheetId !== runSheet.id) continue;
    if (stops.some(({ id }) => id === localData.stop.id)) continue;
    stops.push({ ...localData.stop, seq: (stops.at(-1)?.seq ?? 0) + 1 });
  }
  return stops;
}

/** Returns the driver's run-sheets as they will be once the server has the outbox items. */
export function applyItemsToRunSheets(runSheets, items) {
  const stopItems = items.filter(isStopItem);
  if (stopItems.length === 0) return runSheets;
  return runSheets.map((runSheet) => {
    const stops = restoreCompletedStops(runSheet, stopItems).map((stop) =>
      applyItemsToStop(stop, stopItems),
    );
    return { ...runSheet, stops, progress: computeProgress(stops) };
  });
}

/** Returns what listStopChanges needs to remember of a run-sheet. */
export function summarizeStops(stops) {
  return stops.map(({ id, revision, siteName }) => ({ id, revision, siteName }));
}

/** Compares the stops with an earlier summarizeStops. Completed stops need no attention. */
export function listStopChanges(seenStops, stops) {
  const seenById = new Map(seenStops.map((stop) => [stop.id, stop]));
  const openStops = stops.filter((stop) => !isStopCompleted(stop));
  const keptStops = openStops.filter(({ id }) => seenById.has(id));
  const seenOrder = seenStops.filter((seen) => keptStops.some(({ id }) => id === seen.id));
  return {
    added: openStops.filter(({ id }) => !seenById.has(id)),
    changed: keptStops.filter(({ id, revision }) => revision !== seenById.get(id).revision),
    removed: seenStops.filter((seen) => !stops.some(({ id }) => id === seen.id)),
    isReordered: keptStops.some(({ id }, index) => id !== seenOrder[index].id),
  };
}
