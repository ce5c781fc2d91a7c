import { screen } from '@testing-library/react-native';
import { buildPerson } from '../../../../dev/testing/builders';
import { buildLoadSheet } from '../../../../dev/testing/dispatchBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderManagerRunSheet } from '../../../../dev/testing/renderManagerRunSheet';
import { renderManagerToday } from '../../../../dev/testing/renderManagerToday';
import {
  buildDayRunSheetRoutes,
  buildDeliveredStop,
  buildRunSheet,
  buildStop,
} from '../../../../dev/testing/runSheetBuilders';
import { buildSchedule, buildScheduledShift } from '../../../../dev/testing/scheduleBuilders';

const ADD_ROUTE = 'POST /runsheets/{id}/stops';
const DISTANCE_ROUTE = 'PUT /runsheets/{id}/distance';
const ORDER_ROUTE = 'PUT /runsheets/{id}/order';
const FAILURE = {
  status: 'failed',
  failedAt: '2027-03-01T05:40:00+11:00',
  failureReason: 'Gate locked',
};

test('leaves Deliveries off Today when there is no run-sheet', async () => {
  await renderManagerToday(buildDayRunSheetRoutes([]));

  await screen.findByText('To act on');

  expect(screen.queryByText('Deliveries')).toBeNull();
});

test('lists the run-sheet with a failed stop first', async () => {
  const failed = buildRunSheet({
    driver: buildPerson({ name: 'Sam Ricci' }),
    stops: [buildStop(FAILURE)],
  });
  await renderManagerToday(buildDayRunSheetRoutes([buildRunSheet(), failed]));

  await press(/2 run-sheets/);

  const [firstCard] = await screen.findAllByRole('button', { name: /Mia Nguyen|Sam Ricci/ });
  expect(firstCard).toHaveTextContent(/Sam Ricci.*Gate locked/);
});

test('shows a failure and its reason as it happens', async () => {
  const runSheet = buildRunSheet();
  const { api, emitChange } = await renderManagerRunSheet(runSheet);
  api.on('GET /runsheets/{id}', buildRunSheet({ id: runSheet.id, stops: [buildStop(FAILURE)] }));

  await emitChange(['runsheets']);

  expect(await screen.findByText('5:40 am · Gate locked')).toBeOnTheScreen();
});

test('marks a stop whose window has passed', async () => {
  const stop = buildStop({ windowStart: null, windowEnd: '2027-03-01T05:35:00+11:00' });

  await renderManagerRunSheet(buildRunSheet({ stops: [stop] }));

  expect(await screen.findByText('25 min overdue')).toBeOnTheScreen();
});

test('shows a counted load beside the plan', async () => {
  const stop = buildDeliveredStop({ loadSheet: buildLoadSheet({ items: '7 pallets' }) });
  await renderManagerRunSheet(buildRunSheet({ stops: [stop] }));

  await press(/Load differs/);

  expect(await screen.findByText('Items: 7 pallets')).toBeOnTheScreen();
  expect(screen.getByText('Planned 8 pallets')).toBeOnTheScreen();
});

test('saves a new order', async () => {
  const runSheet = buildRunSheet({ stops: [buildStop(), buildStop({ siteName: 'Minto DC' })] });
  const { api } = await renderManagerRunSheet(runSheet, { [ORDER_ROUTE]: runSheet });
  await press('Reorder');
  await press('Move Minto DC up');

  await press('Save order');

  const stopIds = runSheet.stops.map(({ id }) => id).reverse();
  expect(api.listRequests(ORDER_ROUTE)).toMatchObject([{ body: { stopIds } }]);
});

test('removes a stop after a confirmation', async () => {
  const runSheet = buildRunSheet();
  const { api } = await renderManagerRunSheet(runSheet, { 'DELETE /stops/{id}': runSheet });
  await press(/14 Finlay Rd/);
  await press('Remove');

  await press('Remove stop');

  expect(api.listRequests('DELETE /stops/{id}')).toMatchObject([
    { url: `/stops/${runSheet.stops[0].id}` },
  ]);
});

test('takes no new stop after the shift has ended', async () => {
  await renderManagerRunSheet(buildRunSheet({ shiftStatus: 'closed' }));

  await screen.findByText('Stops');

  expect(screen.queryByRole('button', { name: 'Add stop' })).toBeNull();
});

test('saves a typed distance in place of an unknown one', async () => {
  const runSheet = buildRunSheet();
  const { api } = await renderManagerRunSheet(runSheet, { [DISTANCE_ROUTE]: runSheet });
  await press(/Planned distance unknown/);
  await fill('Kilometres', '1,204');

  await press('Save distance');

  expect(api.listRequests(DISTANCE_ROUTE)).toMatchObject([{ body: { plannedKm: 1204 } }]);
});

test('takes the distance from the truck route', async () => {
  const runSheet = buildRunSheet();
  const routed = { ...runSheet, plannedKm: 486, plannedKmSource: 'route' };
  const { api } = await renderManagerRunSheet(runSheet, { 'POST /runsheets/{id}/route': routed });
  await press(/Planned distance unknown/);
  api.on('GET /runsheets/{id}', routed);

  await press('Use the truck route');

  expect(await screen.findByText('486 km planned')).toBeOnTheScreen();
  expect(api.listRequests('POST /runsheets/{id}/route')).toHaveLength(1);
});

test('opens a failed stop’s run-sheet from Today', async () => {
  const runSheet = buildRunSheet({ stops: [buildStop(FAILURE)] });
  await renderManagerToday({
    ...buildDayRunSheetRoutes([runSheet]),
    'GET /runsheets/{id}': runSheet,
  });

  await press('View: 1 delivery failed');

  expect(await screen.findByText('5:40 am · Gate locked')).toBeOnTheScreen();
});

test('rebooks a failed stop on another shift, without its window', async () => {
  const stop = buildStop(FAILURE);
  const shift = buildScheduledShift({ driver: buildPerson({ name: 'Tom Walker' }) });
  const runSheet = buildRunSheet({ id: shift.id, driver: shift.driver, stops: [] });
  const { api } = await renderManagerRunSheet(buildRunSheet({ stops: [stop] }), {
    'GET /schedule': buildSchedule({ shifts: [shift] }),
    [ADD_ROUTE]: runSheet,
  });
  await press(/Gate locked/);
  await press('Rebook');
  api.on('GET /runsheets/{id}', runSheet);
  await press(/Tom Walker/);

  await press('Save stop');

  const { address, siteName, weightKg } = stop;
  expect(api.listRequests(ADD_ROUTE)).toMatchObject([
    { body: { address, siteName, weightKg, windowStart: null } },
  ]);
});
