import { createId } from '../../src/utils/ids';

/** Monday 1 March 2027, 6:00 am in Sydney. */
export const NOW = Date.parse('2027-03-01T06:00:00+11:00');
export const TIME_ZONE = 'Australia/Sydney';
export const SIGNATURE = {
  width: 320,
  height: 160,
  strokes: [
    [
      [10, 10],
      [90, 60],
    ],
  ],
};

const OPERATOR_ID = createId();

export function buildUser(overrides) {
  return {
    id: createId(),
    operatorId: OPERATOR_ID,
    role: 'driver',
    name: 'Mia Nguyen',
    email: 'mia@example.com',
    phone: null,
    licenceNo: '21458876',
    licenceExpiry: null,
    timeZone: TIME_ZONE,
    mustChangePassword: false,
    operatorName: 'Southern Freight',
    officePhone: '02 5550 0142',
    ...overrides,
  };
}

export function buildPerson(overrides) {
  return { id: createId(), name: 'Mia Nguyen', phone: null, ...overrides };
}

export function buildVehicleSummary(overrides) {
  return {
    id: createId(),
    rego: 'XB18RD',
    type: 'rigid',
    make: 'Isuzu',
    model: 'FVR',
    status: 'available',
    odometerKm: 99_000,
    ...overrides,
  };
}

export function buildChecklist(overrides) {
  return {
    id: createId(),
    vehicleType: 'rigid',
    version: 1,
    items: [
      { code: 'brakes', label: 'Brakes', guidance: 'No air leaks', commonFaults: ['Air leak'] },
      { code: 'lights', label: 'Lights', guidance: 'All lamps work', commonFaults: ['Lamp out'] },
    ],
    ...overrides,
  };
}

export function buildShift({ vehicle, ...overrides }) {
  return {
    id: createId(),
    requestedShiftId: null,
    driver: buildPerson(),
    vehicleId: vehicle.id,
    trailerIds: [],
    plannedStart: '2027-03-01T06:00:00+11:00',
    plannedEnd: '2027-03-01T15:00:00+11:00',
    status: 'planned',
    startedAt: null,
    closedAt: null,
    startOdometerKm: null,
    endOdometerKm: null,
    isPostTripSkipped: false,
    postTripSkipReason: null,
    ...overrides,
  };
}

export function buildInspectionSummary(overrides) {
  return {
    id: createId(),
    walkAroundId: createId(),
    kind: 'pre',
    shiftId: null,
    vehicle: buildVehicleSummary(),
    driver: buildPerson(),
    odometerKm: 99_050,
    startedAt: '2027-03-01T05:40:00+11:00',
    signedAt: '2027-03-01T05:50:00+11:00',
    result: 'clear',
    majorDefect: false,
    defectCount: 0,
    flags: [],
    ...overrides,
  };
}

export function buildKnownDefect({ vehicle, ...overrides }) {
  return {
    id: createId(),
    vehicleId: vehicle.id,
    itemCode: 'lights',
    itemLabel: 'Lights',
    severity: 'minor',
    status: 'open',
    note: 'Left indicator out',
    reportedAt: '2027-02-26T15:00:00+11:00',
    deferredUntil: null,
    repairedAt: null,
    repairWork: null,
    ...overrides,
  };
}

export function buildOverview(overrides) {
  return {
    shifts: [],
    vehicles: [],
    checklists: ['rigid', 'prime_mover', 'trailer'].map((vehicleType) =>
      buildChecklist({ vehicleType }),
    ),
    defects: [],
    inspections: [],
    alerts: [],
    ...overrides,
  };
}

export function buildPage(items = []) {
  return { items, nextCursor: null };
}

/** Returns an argument for account.submit. */
export function buildWrite(overrides) {
  return {
    table: 'shift_closes',
    payload: { id: createId() },
    summary: { title: 'Shift end', icon: 'truck-outline' },
    ...overrides,
  };
}
