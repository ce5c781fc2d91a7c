import { TIME_ZONE } from '../../dev/testing/builders';
import { formatStopWindow } from './stopLabels';

const toInstant = (timeOfDay) => timeOfDay && `2027-03-01T${timeOfDay}:00+11:00`;

test.each([
  ['12:30', '13:30', '12:30 – 1:30 pm'],
  ['11:00', '13:00', '11:00 am – 1:00 pm'],
  ['09:00', null, 'From 9:00 am'],
  [null, '14:00', 'By 2:00 pm'],
  [null, null, null],
])('formats the window from %s to %s as %s', (start, end, expectedText) => {
  const stop = { windowStart: toInstant(start), windowEnd: toInstant(end) };

  expect(formatStopWindow(stop, TIME_ZONE)).toBe(expectedText);
});
