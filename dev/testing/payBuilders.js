import { createId } from '../../src/utils/ids';

const RATE_TERMS = {
  hourly: '40.0000',
  perKm: '0.5000',
  overtimeAfterHours: '8.00',
  overtimeMultiplier: '1.50',
};

export function buildPayRate(overrides) {
  return { id: createId(), driver: null, effectiveFrom: '2020-01-01', ...RATE_TERMS, ...overrides };
}

/** Ten hours against nine rostered, and 200 km, which pay $540. */
export function buildPayFigures(overrides) {
  return {
    rosterHours: 9,
    diaryHours: 10,
    plannedKm: 195,
    actualKm: 200,
    earnings: {
      ordinaryHours: 8,
      overtimeHours: 2,
      ordinaryAmount: '320.00',
      overtimeAmount: '120.00',
      distanceAmount: '100.00',
      amount: '540.00',
    },
    hasHoursVariance: true,
    hasKmVariance: false,
    ...overrides,
  };
}

export function buildPayLine({ name = 'Tom Walker', ...overrides } = {}) {
  return {
    ...buildPayFigures(),
    driver: { id: createId(), name },
    periodStart: '2027-02-22',
    periodEnd: '2027-02-28',
    status: 'flagged',
    blockers: [],
    flagNote: null,
    varianceDates: ['2027-02-23'],
    approvedAmount: '0.00',
    revised: null,
    difference: null,
    fingerprint: createId(),
    ...overrides,
  };
}

export function buildPayLineDetail(line) {
  const { actualKm, earnings, blockers } = line;
  const figures = {
    ...buildPayFigures({ actualKm, earnings }),
    date: '2027-02-23',
    rate: RATE_TERMS,
    breakHours: 1,
    isKmEntered: false,
    blockers,
  };
  const days = [{ figures, isApproved: false, revised: null }];
  return { ...line, days, approvals: [], flags: [], distances: [] };
}

export function buildPayroll(lines, overrides) {
  return { lines, totalAmount: '540.00', hasRates: true, ...overrides };
}
