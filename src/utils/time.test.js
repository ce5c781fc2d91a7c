import { getInstant, getWallClock, isSecondOccurrenceOfTime } from './time';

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

test.each([
  ['a repeated time', '02:30', '2027-04-04T02:30:00+10:00'],
  ['a time that occurs once', '01:30', '2027-04-04T01:30:00+11:00'],
])('finds the second occurrence of %s', (_, timeOfDay, expected) => {
  const options = { isSecondOccurrence: true };

  expect(getInstant('2027-04-04', timeOfDay, 'Australia/Sydney', options)).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['2027-04-04T02:30:59+11:00', false],
  ['2027-04-04T02:30:00+10:00', true],
  ['2027-04-04T03:00:00+10:00', false],
])('isSecondOccurrenceOfTime(%s) is %s', (instant, expected) => {
  expect(isSecondOccurrenceOfTime(instant, 'Australia/Sydney')).toBe(expected);
});

test('passes Intl the canonical name of an aliased zone', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat');

  getWallClock('2027-02-28T13:30:00Z', 'Australia/Canberra');

  expect(dateTimeFormat.mock.lastCall[1].timeZone).toBe('Australia/Sydney');
  dateTimeFormat.mockRestore();
});
