import { buildPayPeriod, getAdjacentPeriod, getLastFullWeek } from './payPeriod';

test.each(['2027-03-01', '2027-03-07'])('the week of %s runs Monday to Sunday', (dayKey) => {
  expect(buildPayPeriod('week', dayKey)).toMatchObject({ from: '2027-03-01', to: '2027-03-07' });
});

test('on a Sunday the last full week is the one before', () => {
  expect(getLastFullWeek('2027-03-07')).toMatchObject({ from: '2027-02-22', to: '2027-02-28' });
});

test('adjacent fortnights neither overlap nor leave a gap', () => {
  const fortnight = buildPayPeriod('fortnight', '2027-03-03');

  expect(fortnight.from).toBe('2027-02-22');
  expect(getAdjacentPeriod(fortnight, -1)).toMatchObject({ from: '2027-02-08', to: '2027-02-21' });
});
