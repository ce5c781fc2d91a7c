import { createId } from '../../src/utils/ids';
import { buildPerson, buildVehicleSummary } from './builders';

export function buildReportSummary(overrides) {
  return {
    id: createId(),
    type: 'damage',
    status: 'open',
    vehicle: buildVehicleSummary(),
    driver: buildPerson(),
    occurredAt: '2027-03-01T05:10:00+11:00',
    description: 'Clipped the gate post',
    location: null,
    lat: null,
    lng: null,
    noticeNo: null,
    amount: null,
    photoCount: 0,
    receivedAt: '2027-03-01T05:20:00+11:00',
    reviewedAt: null,
    reviewedByName: null,
    reviewNote: null,
    closedAt: null,
    closedByName: null,
    closeNote: null,
    ...overrides,
  };
}

export function buildReport(overrides) {
  return { ...buildReportSummary(), photos: [], photoUris: [], ...overrides };
}
