import { TIME_ZONE } from '../../dev/testing/builders';
import { buildDayScale, buildScheduleRows, getBarSpan, getWeekStartKey } from './schedule';

test('a week runs from Monday to Sunday', () => {
  expect(['2027-03-01', '2027-03-07'].map(getWeekStartKey)).toEqual(['2027-03-01', '2027-03-01']);
});

test.each([
  ['24-hour', '2027-03-01', 6 / 24],
  ['25-hour', '2027-04-04', 7 / 25],
  ['23-hour', '2027-10-03', 5 / 23],
])('positions 6 am on a %s day', (_, dayKey, expectedFraction) => {
  expect(buildDayScale(dayKey, TIME_ZONE).marks[1].fraction).toBeCloseTo(expectedFraction);
});

test('clips an overnight shift to each of its days', () => {
  const shift = { start: '2027-03-01T18:00:00+11:00', end: '2027-03-02T06:00:00+11:00' };

  const spans = ['2027-03-01', '2027-03-02'].map((dayKey) =>
    getBarSpan(shift, buildDayScale(dayKey, TIME_ZONE)),
  );

  expect(spans).toEqual([
    { start: 0.75, end: 1, startsEarlier: false, endsLater: true },
    { start: 0, end: 0.25, startsEarlier: true, endsLater: false },
  ]);
});

test('orders rows with problems first and free drivers last', () => {
  const drivers = ['free', 'rostered', 'warned'].map((id) => ({ id }));
  const shifts = [
    { driver: drivers[1], problems: [] },
    { driver: drivers[2], problems: [{ code: 'fatigue' }] },
  ];

  const rows = buildScheduleRows({ drivers, shifts }, 'drivers');

  expect(rows.map(({ id }) => id)).toEqual(['warned', 'rostered', 'free']);
});
