import { getExpiryStatus, getServiceStatus } from './compliance';

const TODAY = '2027-03-01';

test.each([
  [null, 'Not recorded'],
  ['2027-04-01', 'Valid'],
  ['2027-03-31', '30 days left'],
  ['2027-03-01', 'Expires today'],
  ['2027-02-28', 'Expired'],
])('labels the expiry %p as %p', (expiryKey, expectedLabel) => {
  expect(getExpiryStatus(expiryKey, TODAY).label).toBe(expectedLabel);
});

test.each([
  [null, null, 'Not set'],
  [100_001, '2027-03-16', 'On track'],
  [100_000, null, 'Due'],
  [null, '2027-03-15', 'Due'],
  [98_999, '2027-09-01', 'Overdue'],
  [120_000, '2027-02-28', 'Overdue'],
])('labels a service at %p km or on %p as %p', (nextServiceKm, nextServiceDate, expectedLabel) => {
  const vehicle = { odometerKm: 99_000, nextServiceKm, nextServiceDate };

  expect(getServiceStatus(vehicle, TODAY).label).toBe(expectedLabel);
});
