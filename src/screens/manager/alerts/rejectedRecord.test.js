import { TIME_ZONE } from '../../../../dev/testing/builders';
import { summarizeRejectedPayload } from './rejectedRecord';

test('finds the defects of a rejected inspection', () => {
  const defect = { code: 'brakes', severity: 'major', note: 'Air leak' };
  const payload = { inspections: [{ items: [defect, { code: 'lights', severity: null }] }] };

  expect(summarizeRejectedPayload(payload, TIME_ZONE).defects).toEqual([defect]);
});

test('keeps the readable fields beside malformed ones', () => {
  const payload = { odometerKm: 99_050, signedAt: 'soon', note: {}, inspections: [null, 4] };

  expect(summarizeRejectedPayload(payload, TIME_ZONE).details).toEqual([
    { label: 'Odometer', value: '99,050 km' },
  ]);
});

test.each([[null], ['text'], [[1]]])('summarises the payload %j as empty', (payload) => {
  expect(summarizeRejectedPayload(payload, TIME_ZONE)).toEqual({
    details: [],
    defects: [],
    vehicleIds: [],
  });
});
