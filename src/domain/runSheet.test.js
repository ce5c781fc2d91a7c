import { buildDeliveredStop, buildRunSheet, buildStop } from '../../dev/testing/runSheetBuilders';
import { createId } from '../utils/ids';
import { applyItemsToRunSheets, listStopChanges, summarizeStops } from './runSheet';

const TIME = '2027-03-01T07:00:00+11:00';
const runSheet = buildRunSheet({ stops: [buildStop(), buildStop()] });
const [firstStop, secondStop] = runSheet.stops;

function buildItem({ table, stop, status = 'queued', ...payload }) {
  return {
    table,
    status,
    payload: { id: createId(), stopId: stop.id, ...payload },
    localData: { stop, driverName: 'Mia Nguyen' },
  };
}

function buildPodItem(overrides) {
  return buildItem({ table: 'pods', stop: firstStop, capturedAt: TIME, photos: [], ...overrides });
}

describe('applyItemsToRunSheets', () => {
  test('makes the stop last arrived at the current one', () => {
    const arrival = buildItem({ table: 'stop_arrivals', stop: secondStop, arrivedAt: TIME });

    const [{ progress }] = applyItemsToRunSheets([runSheet], [arrival]);

    expect(progress.currentStop.id).toBe(secondStop.id);
  });

  test('keeps a stop delivered when a failure follows its POD', () => {
    const failure = buildItem({ table: 'stop_failures', stop: firstStop, failedAt: TIME });

    const [{ stops }] = applyItemsToRunSheets([runSheet], [buildPodItem(), failure]);

    expect(stops[0].status).toBe('delivered');
  });

  test('does not repeat a POD that the server already lists', () => {
    const items = [buildPodItem()];

    const [{ stops }] = applyItemsToRunSheets(applyItemsToRunSheets([runSheet], items), items);

    expect(stops[0].pods).toHaveLength(1);
  });

  test('ignores a refused POD', () => {
    const [{ stops }] = applyItemsToRunSheets([runSheet], [buildPodItem({ status: 'failed' })]);

    expect(stops[0].status).toBe('pending');
  });

  test('lists a removed stop last once it has a POD', () => {
    const [{ stops }] = applyItemsToRunSheets(
      [{ ...runSheet, stops: [secondStop] }],
      [buildPodItem()],
    );

    expect(stops).toMatchObject([{ id: secondStop.id }, { id: firstStop.id, status: 'delivered' }]);
  });
});

describe('listStopChanges', () => {
  const seenStops = summarizeStops(runSheet.stops);

  test('reports a new order', () => {
    expect(listStopChanges(seenStops, [secondStop, firstStop]).isReordered).toBe(true);
  });

  test('reports a new revision as changed', () => {
    const changedStop = { ...firstStop, revision: 1 };

    expect(listStopChanges(seenStops, [changedStop, secondStop]).changed).toEqual([changedStop]);
  });

  test('reports nothing when a stop is delivered', () => {
    const stops = [buildDeliveredStop({ id: firstStop.id }), secondStop];

    expect(listStopChanges(seenStops, stops)).toEqual({
      added: [],
      changed: [],
      removed: [],
      isReordered: false,
    });
  });
});
