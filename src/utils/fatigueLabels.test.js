import { describeBreach, formatDueTime } from './fatigueLabels';

test.each([
  [{ rule: '11h', kind: 'max_work', actualMinutes: 646 }, '46 min over the 11-hour limit'],
  [{ rule: '24h', kind: 'min_rest', actualMinutes: 360 }, '1 h short of 7 h rest in 24 hours'],
  [{ rule: '14d', kind: 'night_rest', nightRestCount: 3 }, '3 night rests in 14 days, not 4'],
  [
    { rule: '14d', kind: 'night_rest', nightRestCount: 4 },
    'No night rests on consecutive days in 14 days',
  ],
])('describes the breach %j', (breach, expected) => {
  expect(describeBreach(breach)).toBe(expected);
});

test('names the day of a time that is not today', () => {
  const now = Date.parse('2027-03-01T22:00:00+11:00');

  expect(formatDueTime('2027-03-02T05:00:00+11:00', now, 'Australia/Sydney')).toBe(
    '5:00\u00A0am tomorrow',
  );
});
