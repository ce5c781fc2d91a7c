import { HOUR_MS, toIsoString } from '../../utils/time';
import { evaluateDriverFatigue } from './driverFatigue';

const NOW = Date.parse('2027-03-01T03:00:00+11:00');

function buildEntry(activity, startHours, endHours) {
  const toTime = (hours) => toIsoString(NOW + hours * HOUR_MS);
  return { activity, start: toTime(startHours), end: endHours ? toTime(endHours) : null };
}

function evaluateEntries(entries, { hasEarlierEntries = false } = {}) {
  const timeZone = 'Australia/Sydney';
  return evaluateDriverFatigue({ entries, hasEarlierEntries, now: NOW, timeZone });
}

test('counts work today from midnight in the base time zone', () => {
  expect(evaluateEntries([buildEntry('drive', -4)]).workedMinutesToday).toBe(180);
});

test('includes an entry that starts just after now', () => {
  expect(evaluateEntries([buildEntry('drive', 0.01)]).isWorking).toBe(true);
});

test('treats the time after a closed entry as rest', () => {
  expect(evaluateEntries([buildEntry('work', -2, -1)]).activity).toBe('rest');
});

test('has no activity when the diary is empty', () => {
  expect(evaluateEntries([]).activity).toBeNull();
});

test.each([
  [false, 1],
  [true, 0],
])('with hasEarlierEntries %s, the first work has %i breaches', (hasEarlierEntries, count) => {
  const entries = [buildEntry('drive', -606, -600)];

  expect(evaluateEntries(entries, { hasEarlierEntries }).breaches).toHaveLength(count);
});

test('history is known when the server holds earlier entries', () => {
  const fatigue = evaluateEntries([buildEntry('drive', -1)], { hasEarlierEntries: true });

  expect(fatigue.isHistoryUnknown).toBe(false);
});
