import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary } from './builders';

export function buildProblem(overrides) {
  return {
    code: 'fatigue',
    message: 'Mia Nguyen gets 6 h rest before this shift; needs 7 h.',
    vehicleId: null,
    ...overrides,
  };
}

export function buildScheduledShift(overrides) {
  return {
    id: createId(),
    status: 'planned',
    driver: buildPerson(),
    vehicles: [buildVehicleSummary()],
    start: '2027-03-01T06:00:00+11:00',
    end: '2027-03-01T15:00:00+11:00',
    unpaidBreakMinutes: null,
    lengthM: null,
    grossMassKg: null,
    runSheet: {
      stopCount: 0,
      completedCount: 0,
      deliveredCount: 0,
      failedCount: 0,
      currentStop: null,
    },
    problems: [],
    ...overrides,
  };
}

export function buildSchedule(overrides) {
  return { drivers: [], vehicles: [], shifts: [], ...overrides };
}
