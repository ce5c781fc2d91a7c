import { createId } from '../../src/utils/ids';
import {
  buildKnownDefect,
  buildPerson,
  buildShift,
  buildVehicleSummary,
  SIGNATURE,
} from './builders';

export function buildToday(overrides) {
  return {
    date: '2027-03-01',
    preTripsSigned: 0,
    preTripsExpected: 0,
    onRoadCount: 0,
    outOfServiceCount: 0,
    vehicleCount: 3,
    missingPreTrips: [],
    skippedPostTrips: [],
    outOfServiceVehicles: [],
    flaggedInspections: [],
    urgentAlerts: [],
    otherAlertCount: 0,
    latestInspections: [],
    ...overrides,
  };
}

export function buildAlert(overrides) {
  return {
    id: createId(),
    kind: 'defect',
    condition: 'defect_open',
    subjectType: 'defect',
    subjectId: createId(),
    severity: 'critical',
    status: 'open',
    title: 'XB18RD out of service',
    message: 'Brakes: Air leak',
    dueAt: null,
    raisedAt: '2027-03-01T05:50:00+11:00',
    acknowledgedAt: null,
    resolvedAt: null,
    inspectionId: null,
    driverId: null,
    ...overrides,
  };
}

export function buildDefectEvent({ actor = buildPerson(), ...overrides } = {}) {
  return {
    id: createId(),
    kind: 'reported',
    actor,
    actorName: actor.name,
    occurredAt: '2027-03-01T05:19:00+11:00',
    receivedAt: '2027-03-01T05:19:00+11:00',
    isStale: false,
    severity: 'major',
    note: 'Air leak',
    signature: SIGNATURE,
    inspectionId: null,
    repairer: null,
    cost: null,
    deferredUntil: null,
    photos: [],
    ...overrides,
  };
}

/** An open major brake defect. */
export function buildDefectSummary({ vehicle = buildVehicleSummary(), ...overrides } = {}) {
  return {
    ...buildKnownDefect({
      vehicle,
      itemCode: 'brakes',
      itemLabel: 'Brakes',
      severity: 'major',
      note: 'Air leak',
    }),
    vehicle,
    outOfServiceSince: '2027-03-01T05:19:00+11:00',
    ...overrides,
  };
}

export function buildDefect(overrides) {
  return {
    ...buildDefectSummary(),
    reportCount: 1,
    events: [buildDefectEvent()],
    otherMajorDefects: [],
    repairProposal: null,
    affectedShifts: [],
    ...overrides,
  };
}

export function buildShiftDetail(overrides) {
  const vehicle = buildVehicleSummary();
  return {
    ...buildShift({ vehicle }),
    unpaidBreakMinutes: null,
    plannedVehicles: [vehicle],
    uses: [],
    inspections: [],
    managerCloseReason: null,
    ...overrides,
  };
}
