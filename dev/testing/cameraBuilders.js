import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary } from './builders';

export function buildCameraEvent(overrides) {
  return {
    id: createId(),
    title: 'Harsh braking',
    severity: 'warn',
    occurredAt: '2027-03-01T05:40:00+11:00',
    driver: buildPerson(),
    vehicle: buildVehicleSummary(),
    description: null,
    lat: -33.81,
    lng: 150.85,
    speedKmh: 71,
    sourceName: 'Dash cameras',
    relatedEvents: [],
    relatedEventCount: 0,
    ...overrides,
  };
}
