import { buildLoadSheet } from '../../dev/testing/dispatchBuilders';
import { buildDeliveredStop, buildRunSheet, buildStop } from '../../dev/testing/runSheetBuilders';
import {
  computeLateMinutes,
  listLoadDifferences,
  orderStops,
  sortByUrgency,
  sumPlannedLoad,
} from './dispatch';

// buildStop's window ends at 13:30.
const NOW_MS = Date.parse('2027-03-01T14:00:00+11:00');

test('measures lateness at the arrival, not the delivery', () => {
  const stop = buildStop({
    status: 'delivered',
    arrivedAt: '2027-03-01T13:25:00+11:00',
    deliveredAt: '2027-03-01T13:50:00+11:00',
  });

  expect(computeLateMinutes(stop, buildRunSheet(), NOW_MS)).toBe(0);
});

test.each([
  ['active', 30],
  ['closed', 0],
])('counts a pending stop of a shift that is %s as %i minutes late', (shiftStatus, expected) => {
  expect(computeLateMinutes(buildStop(), buildRunSheet({ shiftStatus }), NOW_MS)).toBe(expected);
});

test('ignores case and blank fields when comparing a load sheet', () => {
  const loadSheet = buildLoadSheet({ consignmentNo: 'cn-20418', items: null, weightKg: 0 });

  expect(listLoadDifferences(buildStop({ loadSheet }))).toEqual(['weightKg']);
});

test('leaves the total load unknown when no stop has a weight', () => {
  expect(sumPlannedLoad([buildStop({ weightKg: null })]).weightKg).toBeNull();
});

test('puts a stop that was added during reordering last', () => {
  const stops = [{ id: 'a' }, { id: 'b' }, { id: 'added' }];

  expect(orderStops(stops, ['b', 'removed', 'a']).map(({ id }) => id)).toEqual(['b', 'a', 'added']);
});

test('sorts a finished run-sheet after one with stops to go', () => {
  const finished = buildRunSheet({ stops: [buildDeliveredStop()] });
  const unfinished = buildRunSheet();

  expect(sortByUrgency([finished, unfinished])).toEqual([unfinished, finished]);
});
