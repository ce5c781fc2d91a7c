import { TIME_ZONE } from '../../dev/testing/builders';
import { buildRunSheet, buildStop } from '../../dev/testing/runSheetBuilders';
import { toIsoString } from '../utils/time';
import { buildStopFormValues, stopFormSchema, toStopInput } from './planningForms';

const DAY_SHIFT = buildRunSheet();
const NIGHT_SHIFT = buildRunSheet({
  plannedStart: '2027-03-01T20:00:00+11:00',
  plannedEnd: '2027-03-02T05:00:00+11:00',
});

function submitForm({ stop = buildStop(), runSheet = DAY_SHIFT, changes }) {
  const values = buildStopFormValues({ stop, runSheet, timeZone: TIME_ZONE });
  return toStopInput(stopFormSchema.parse({ ...values, ...changes }), runSheet, TIME_ZONE);
}

test('ends a window that crosses midnight on the next day', () => {
  const changes = { startTime: '23:30', endTime: '00:30' };

  expect(submitForm({ runSheet: NIGHT_SHIFT, changes })).toMatchObject({
    windowStart: toIsoString('2027-03-01T23:30:00+11:00'),
    windowEnd: toIsoString('2027-03-02T00:30:00+11:00'),
  });
});

test('puts an early window of a night shift on its second day', () => {
  const changes = { startTime: null, endTime: '02:00', dayKey: null };

  expect(submitForm({ runSheet: NIGHT_SHIFT, changes })).toMatchObject({
    windowStart: null,
    windowEnd: toIsoString('2027-03-02T02:00:00+11:00'),
  });
});

test('keeps the day of an unchanged window that is not on the shift’s day', () => {
  const windowStart = toIsoString('2027-03-03T09:00:00+11:00');

  const input = submitForm({ stop: buildStop({ windowStart, windowEnd: null }) });

  expect(input.windowStart).toBe(windowStart);
});

test('reads a weight with a thousands separator', () => {
  expect(submitForm({ changes: { weightKg: '12,500' } }).weightKg).toBe(12500);
});

test('sends a blank weight as unknown', () => {
  expect(submitForm({ changes: { weightKg: ' ' } }).weightKg).toBeNull();
});
