import { getInstant, getWallClock } from './time';

test.each([
  ['Australia/Sydney', '2027-03-01', '00:30'],
  ['Australia/Adelaide', '2027-03-01', '00:00'],
  ['Australia/Perth', '2027-02-28', '21:30'],
])('reads the wall clock in %s', (timeZone, dayKey, timeOfDay) => {
  expect(getWallClock('2027-02-28T13:30:00Z', timeZone)).toEqual({ dayKey, timeOfDay });
});

test.each([
  ['an ordinary time', '2027-03-01', '06:00', '2027-03-01T06:00:00+11:00'],
  ['a time that daylight saving repeats', '2027-04-04', '02:30', '2027-04-04T02:30:00+11:00'],
  ['a time after daylight saving ends', '2027-04-04', '03:00', '2027-04-04T03:00:00+10:00'],
  ['a time that daylight saving skips', '2027-10-03', '02:30', '2027-10-03T03:30:00+11:00'],
])('finds the instant of %s', (_description, dayKey, timeOfDay, expected) => {
  expect(getInstant(dayKey, timeOfDay, 'Australia/Sydney')).toBe(Date.parse(expected));
});
