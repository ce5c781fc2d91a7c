export function buildKpi(numerator = 0, denominator = 0) {
  return { numerator, denominator, value: denominator ? numerator / denominator : null };
}

export function buildPeriod(overrides) {
  return {
    from: '2027-02-22',
    to: '2027-03-21',
    isCurrent: true,
    preTrips: buildKpi(),
    repairs: buildKpi(),
    services: buildKpi(),
    breaches: buildKpi(),
    diaryDays: buildKpi(),
    breachCounts: [],
    ...overrides,
  };
}

export function buildEvidenceExport(overrides) {
  return {
    id: '6f0d7c52-3a41-4b8e-9d27-5c1e8a90b634',
    from: '2027-02-02',
    to: '2027-03-01',
    requestedByName: 'Dave Kowalski',
    requestedAt: '2027-02-28T18:55:00Z',
    status: 'ready',
    progressPercent: 100,
    recordCount: 412,
    pendingPhotoCount: 0,
    sizeBytes: 4_200_000,
    expiresAt: '2027-03-07T18:56:00Z',
    fileName: 'haulbook-evidence-2027-02-02-to-2027-03-01.zip',
    ...overrides,
  };
}
