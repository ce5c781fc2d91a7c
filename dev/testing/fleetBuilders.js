import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary, TIME_ZONE } from './builders';

export function buildVehicle(overrides) {
  return {
    ...buildVehicleSummary(),
    regoState: 'NSW',
    regoExpiry: '2027-11-30',
    heightM: 3.8,
    widthM: 2.5,
    lengthM: 9.8,
    grossMassKg: 22_500,
    nextServiceKm: 120_000,
    nextServiceDate: '2027-08-01',
    telematicsId: null,
    archivedAt: null,
    ...overrides,
  };
}

export function buildVehicleOverview({ vehicle, ...overrides }) {
  return { vehicle, activeShifts: [], plannedShifts: [], openDefects: [], ...overrides };
}

export function buildServiceRecord({ vehicle, ...overrides }) {
  return {
    id: createId(),
    vehicleId: vehicle.id,
    date: '2027-02-01',
    odometerKm: 95_000,
    work: 'Oil and filters',
    cost: '840.50',
    provider: 'Eastern Creek Diesel',
    nextServiceKm: 120_000,
    nextServiceDate: '2027-08-01',
    dueKm: 96_000,
    dueDate: null,
    isOnTime: true,
    recordedByName: 'Dan Murphy',
    recordedAt: '2027-02-01T15:00:00+11:00',
    correctedAt: null,
    ...overrides,
  };
}

export function buildDriverSummary(overrides) {
  return {
    ...buildPerson({ phone: '0491 570 156' }),
    licenceNo: '21458876',
    licenceExpiry: '2029-05-01',
    timeZone: TIME_ZONE,
    active: true,
    lastSyncedAt: '2027-03-01T05:48:00+11:00',
    isOnShift: false,
    ...overrides,
  };
}
