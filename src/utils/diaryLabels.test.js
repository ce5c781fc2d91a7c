import { buildUser } from '../../dev/testing/builders';
import { buildDiary } from '../../dev/testing/diaryBuilders';
import { buildDiaryDay } from '../domain/diaryDay';
import { describeDayZone, formatTimeInDay } from './diaryLabels';

function buildDay(dayKey, timeZone) {
  const diary = buildDiary({ user: buildUser({ timeZone }) });
  return buildDiaryDay({ diary, dayKey, now: '2028-01-01T00:00Z' });
}

test.each([
  ['Australia/Sydney', '2027-01-11', 'AEDT'],
  ['Australia/Sydney', '2027-04-04', 'AEDT to AEST'],
  ['Australia/Brisbane', '2027-01-11', 'AEST'],
  ['Australia/Adelaide', '2027-01-11', 'ACDT'],
  ['Australia/Darwin', '2027-01-11', 'ACST'],
  ['Australia/Perth', '2027-01-11', 'AWST'],
  ['Australia/Lord_Howe', '2027-01-11', 'LHDT'],
  ['Pacific/Auckland', '2027-01-11', 'UTC+13:00'],
])('names %s on %s as %s', (timeZone, dayKey, expected) => {
  expect(describeDayZone(buildDay(dayKey, timeZone))).toBe(expected);
});

test('tells apart the two times that daylight saving repeats', () => {
  const day = buildDay('2027-04-04', 'Australia/Sydney');
  const instants = ['2027-04-04T02:30+11:00', '2027-04-04T02:30+10:00'];

  const times = instants.map((instant) => formatTimeInDay(instant, day));

  expect(times).toEqual(['2:30 am AEDT', '2:30 am AEST']);
});
