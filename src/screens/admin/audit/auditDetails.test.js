import { TIME_ZONE } from '../../../../dev/testing/builders';
import { listAuditDetails } from './auditDetails';

test.each([
  [
    { fromKm: 990_000, toKm: 99_000 },
    { label: 'Odometer', before: '990,000 km', value: '99,000 km' },
  ],
  [
    { changes: { heightM: { from: null, to: 4.3 } } },
    { label: 'Height', before: 'None', value: '4.3 m' },
  ],
  [{ deferredUntil: '2027-03-20' }, { label: 'Deferred until', value: '20 Mar 2027' }],
  [
    { plannedStart: '2027-02-28T19:00:00Z' },
    { label: 'Planned start', value: '1 Mar 2027, 6:00 am' },
  ],
  [
    { fields: ['email', 'licenceExpiry'] },
    { label: 'Changed', value: 'e-mail and licence expiry' },
  ],
  [
    { amount: '1704.55', note: null },
    { label: 'Amount', value: '$1,704.55' },
  ],
  [{ perKm: '0.5125' }, { label: 'Distance rate', value: '$0.5125/km' }],
  [
    { periodEnd: '2027-02-28', periodStart: '2027-02-22' },
    { label: 'Period', value: '22 Feb – 28 Feb 2027' },
  ],
  [{ reason: '2027-99-99' }, { label: 'Reason', value: '2027-99-99' }],
])('formats %j', (details, expectedDetail) => {
  expect(listAuditDetails(details, TIME_ZONE)).toEqual([expectedDetail]);
});

test('hides identifiers', () => {
  expect(listAuditDetails({ driverId: 'a', trailerIds: ['b'] }, TIME_ZONE)).toEqual([]);
});
