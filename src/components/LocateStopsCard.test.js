import { screen } from '@testing-library/react-native';
import { press } from '../../dev/testing/renderApp';
import { renderManagerRunSheet } from '../../dev/testing/renderManagerRunSheet';
import { buildRunSheet, buildStop } from '../../dev/testing/runSheetBuilders';
import { renderSchedule } from '../../dev/testing/renderSchedule';
import { AppError } from '../utils/errors';

const UPDATE_ROUTE = 'PUT /stops/{id}';
const POSITION = { lat: -33.9113, lng: 151.1969 };
const UNLOCATED_STOP = { lat: null, lng: null, siteName: 'Coles', address: '1 Main St' };

/** Imports stops that have no position, and ends on the import's result. */
async function importStops(stops) {
  const runSheet = buildRunSheet({ stops });
  const rows = stops.map((_, index) => ({
    number: index + 2,
    status: 'new',
    title: `Row ${index + 2}`,
    summary: '',
    note: null,
    errors: [],
    unlocatedShiftId: runSheet.shiftId,
  }));
  const report = { isImported: false, fileError: null, ignoredColumns: [], rows };
  const app = await renderSchedule();
  app.api.on('POST /imports/stops/preview', report);
  app.api.on('POST /imports/stops', { ...report, isImported: true });
  app.api.on('GET /runsheets/{id}', runSheet);
  app.api.on(UPDATE_ROUTE, runSheet);
  await press('Import stops');
  await press('Choose file');
  await press(/^Import \d stop/);
  return app;
}

test('counts a run-sheet’s stops that have no position', async () => {
  const stops = [buildStop(POSITION), buildStop({ ...UNLOCATED_STOP, seq: 2 })];

  await renderManagerRunSheet(buildRunSheet({ stops }));

  expect(await screen.findByText('1 stop not on the map')).toBeVisible();
});

test('saves a found position with the stop’s other details', async () => {
  const { api, device } = await importStops([buildStop({ ...UNLOCATED_STOP, weightKg: 840 })]);
  device.geocoder.findPosition.mockResolvedValue(POSITION);

  await press('Find addresses');

  await screen.findByText('Every stop is on the map.');
  expect(api.listRequests(UPDATE_ROUTE)[0].body).toMatchObject({ ...POSITION, weightKg: 840 });
});

test('looks up a repeated address once', async () => {
  const { device } = await importStops([buildStop(UNLOCATED_STOP), buildStop(UNLOCATED_STOP)]);
  device.geocoder.findPosition.mockResolvedValue(POSITION);

  await press('Find addresses');

  await screen.findByText('Every stop is on the map.');
  expect(device.geocoder.findPosition).toHaveBeenCalledTimes(1);
});

test('opens the form of a stop with no match', async () => {
  await importStops([buildStop(UNLOCATED_STOP)]);
  await press('Find addresses');

  await press(/1 Main St/);

  expect(await screen.findByText('Edit stop')).toBeVisible();
});

test('offers another try when the geocoder is unavailable', async () => {
  const { device } = await importStops([buildStop(UNLOCATED_STOP)]);
  device.geocoder.findPosition.mockRejectedValue(new AppError('geocoder_unavailable', 'offline'));

  await press('Find addresses');

  await screen.findByText(/could not look them all up/);
  expect(screen.getByRole('button', { name: 'Find addresses' })).toBeEnabled();
});
