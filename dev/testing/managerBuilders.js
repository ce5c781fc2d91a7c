import { createId } from '../../src/utils/ids';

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
