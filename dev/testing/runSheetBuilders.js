import { sumProgress } from '../../src/domain/dispatch';
import { computeProgress } from '../../src/domain/runSheet';
import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary } from './builders';

export function buildStop(overrides) {
  return {
    id: createId(),
    runSheetId: createId(),
    seq: 1,
    revision: 0,
    siteName: 'Hume Produce Markets',
    address: '14 Finlay Rd, Goulburn',
    lat: -34.7705,
    lng: 149.7027,
    contactPhone: '02 5550 0188',
    instructions: null,
    windowStart: '2027-03-01T12:30:00+11:00',
    windowEnd: '2027-03-01T13:30:00+11:00',
    consignmentNo: 'CN-20418',
    items: '8 pallets',
    weightKg: 6400,
    status: 'pending',
    arrivedAt: null,
    deliveredAt: null,
    failedAt: null,
    failureReason: null,
    externalSource: null,
    externalReference: null,
    removedAt: null,
    loadSheet: null,
    pods: [],
    ...overrides,
  };
}

export function buildPodSummary(overrides) {
  return {
    id: createId(),
    driverName: 'Mia Nguyen',
    receiverName: 'Priya Shah',
    unavailableReason: null,
    capturedAt: '2027-03-01T05:52:00+11:00',
    photoCount: 0,
    ...overrides,
  };
}

export function buildDeliveredStop(overrides) {
  const pod = buildPodSummary();
  return buildStop({ status: 'delivered', deliveredAt: pod.capturedAt, pods: [pod], ...overrides });
}

function toStopSummary(stop) {
  const summary = { ...stop };
  delete summary.loadSheet;
  delete summary.pods;
  return summary;
}

/** Numbers the stops and computes their progress. `id` is the shift's id. */
export function buildRunSheet({ id = createId(), stops = [buildStop()], ...overrides } = {}) {
  const orderedStops = stops.map((stop, index) => ({ ...stop, runSheetId: id, seq: index + 1 }));
  return {
    id,
    shiftId: id,
    date: '2027-03-01',
    shiftStatus: 'active',
    plannedStart: '2027-03-01T06:00:00+11:00',
    plannedEnd: '2027-03-01T15:00:00+11:00',
    driver: buildPerson(),
    vehicles: [buildVehicleSummary()],
    plannedKm: null,
    plannedKmSource: null,
    progress: computeProgress(orderedStops.map(toStopSummary)),
    stops: orderedStops,
    ...overrides,
  };
}

/** Returns the routes that list runSheets as today's, and total them for Today. */
export function buildDayRunSheetRoutes(runSheets) {
  const { deliveredCount, failedCount, stopCount } = sumProgress(runSheets);
  const failures = runSheets.flatMap(({ driver, shiftId, stops }) =>
    stops
      .filter(({ status }) => status === 'failed')
      .map(({ siteName }) => ({ shiftId, siteName, driverName: driver.name })),
  );
  return {
    'GET /runsheets': { items: runSheets },
    'GET /today/deliveries': {
      runSheetCount: runSheets.length,
      stopCount,
      deliveredCount,
      failedCount,
      latestFailure: failures.at(-1) ?? null,
    },
  };
}
