import { buildPeriod } from '../../../../dev/testing/readinessBuilders';
import { formatKpiValue, getChangeBadge, getKpi } from './kpis';

const buildPeriodWith = (name, value) => buildPeriod({ [name]: { value } });

test.each([
  ['preTrips', null, 'No data'],
  ['preTrips', 0, '0%'],
  ['preTrips', 0.999, '99%'],
  ['preTrips', 1, '100%'],
  ['repairs', 90, '1.5 h'],
  ['repairs', 4320, '3 days'],
  ['breaches', 1 / 2400, '0.042'],
])('formats %s of %s as %s', (name, value, expected) => {
  expect(formatKpiValue(getKpi(name), buildPeriodWith(name, value))).toBe(expected);
});

test.each([
  ['preTrips', 0.9, 0.95, { label: 'Up 5 points', tone: 'success' }],
  ['repairs', 60, 180, { label: '2 h slower', tone: 'warning' }],
  ['breaches', 0.05, 0.02, { label: 'Down 3', tone: 'success' }],
  ['services', 1, 1, { label: 'No change', tone: 'neutral' }],
])('describes the change in %s from %s to %s', (name, previousValue, value, expected) => {
  const periods = [buildPeriodWith(name, value), buildPeriodWith(name, previousValue)];

  expect(getChangeBadge(getKpi(name), ...periods)).toMatchObject(expected);
});

test('shows no change against a period with no data', () => {
  const periods = [buildPeriodWith('services', 1), buildPeriodWith('services', null)];

  expect(getChangeBadge(getKpi('services'), ...periods)).toBeNull();
});
