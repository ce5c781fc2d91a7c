import { toIsoString } from '../../src/utils/time';
import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary, NOW } from './builders';

export function buildLivePosition({ ageMs = 0, ...overrides } = {}) {
  return {
    lat: -33.8,
    lng: 150.85,
    speedKmh: 96,
    headingDeg: 180,
    capturedAt: toIsoString(NOW - ageMs),
    source: 'phone',
    ...overrides,
  };
}

/** By default Tom is driving XB18RD and has just sent a ping. */
export function buildLiveVehicle({ rego = 'XB18RD', status = 'in_use', ...overrides } = {}) {
  return {
    vehicle: buildVehicleSummary({ rego, status }),
    trailerRegos: [],
    position: buildLivePosition(),
    driver: buildPerson({ name: 'Tom Walker', phone: '0491 570 156' }),
    shiftId: createId(),
    fatigue: { activity: 'drive', restDueAt: null, severity: null },
    progress: null,
    ...overrides,
  };
}
