import { createId } from '../../src/utils/ids';
import { SIGNATURE } from './builders';
import { buildPodSummary } from './runSheetBuilders';

const SITE_DETAILS = {
  siteName: 'Highlands Rural',
  address: '3 Lackey Rd, Moss Vale',
  lat: -34.5441,
  lng: 150.3722,
  contactPhone: '02 5550 0142',
  instructions: 'Unload beside the shed.',
};

export function buildSite(overrides) {
  return { id: createId(), ...SITE_DETAILS, ...overrides };
}

export function buildLoad(overrides) {
  return { consignmentNo: 'CN-20418', items: '8 pallets', weightKg: 6400, ...overrides };
}

export function buildLoadSheet(overrides) {
  return {
    id: createId(),
    capturedAt: '2027-03-01T05:45:00+11:00',
    photos: [],
    ...buildLoad(overrides),
  };
}

export function buildPod(overrides) {
  return {
    ...buildPodSummary(),
    stopId: createId(),
    shiftId: createId(),
    driverId: createId(),
    rego: 'XB18RD',
    stop: { ...SITE_DETAILS, ...buildLoad(), windowStart: null, windowEnd: null },
    load: buildLoad(),
    signature: SIGNATURE,
    signatureUri: null,
    photos: [],
    photoUris: [],
    lat: -34.5442,
    lng: 150.3721,
    flags: [],
    receivedAt: '2027-03-01T05:53:00+11:00',
    contentHash: 'a'.repeat(64),
    ...overrides,
  };
}
