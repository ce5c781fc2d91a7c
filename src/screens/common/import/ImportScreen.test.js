import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../dev/testing/builders';
import { press, renderApp } from '../../../../dev/testing/renderApp';
import { renderSchedule } from '../../../../dev/testing/renderSchedule';

const PREVIEW_ROUTE = 'POST /imports/vehicles/preview';
const IMPORT_ROUTE = 'POST /imports/vehicles';
const NEW_ROW = { number: 2, status: 'new', title: 'AB12CD', summary: '', note: null, errors: [] };
const INVALID_ROW = {
  ...NEW_ROW,
  number: 3,
  status: 'invalid',
  errors: [{ column: 'Make', message: 'Fill this in.' }],
};

function buildReport(overrides) {
  return { isImported: false, fileError: null, ignoredColumns: [], rows: [NEW_ROW], ...overrides };
}

async function openImport(preview = buildReport()) {
  const user = buildUser({ role: 'admin' });
  const app = await renderApp({ user, routes: { [PREVIEW_ROUTE]: preview } });
  await press(/^More/, 'tab');
  await press(/Admin$/);
  await press(/Import vehicles/);
  return app;
}

test('shares the template', async () => {
  const { device } = await openImport();

  await press('Get the template');

  expect(device.fileSharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'http://api.test/imports/vehicles/template' }),
  );
});

test('offers no import while a row has an error', async () => {
  await openImport(buildReport({ rows: [NEW_ROW, INVALID_ROW] }));

  await press('Choose file');

  expect(await screen.findByText('Make: Fill this in.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 1 vehicle' })).toBeNull();
});

test('shows why a file cannot be read', async () => {
  await openImport(buildReport({ rows: [], fileError: 'This is a workbook.' }));

  await press('Choose file');

  expect(await screen.findByText('This is a workbook.')).toBeOnTheScreen();
});

test('refuses an oversized file without sending it', async () => {
  const { api, device } = await openImport();
  device.documentPicker.pickCsvFile.mockResolvedValue({ name: 'a.csv', byteCount: 6_000_000 });

  await press('Choose file');

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(api.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('shows errors that arise between the preview and the import', async () => {
  const { api } = await openImport();
  api.on(IMPORT_ROUTE, buildReport({ rows: [INVALID_ROW] }));
  await press('Choose file');

  await press('Import 1 vehicle');

  expect(await screen.findByText(/Nothing has been imported/)).toBeOnTheScreen();
});

test('keeps the preview for a retry after a failed import', async () => {
  const { api } = await openImport();
  await press('Choose file');
  await press('Import 1 vehicle');
  await press('OK');
  api.on(IMPORT_ROUTE, buildReport({ isImported: true }));

  await press('Import 1 vehicle');

  expect(await screen.findByText('1 vehicle imported')).toBeOnTheScreen();
});

test('opens the import of stops from Schedule', async () => {
  await renderSchedule();

  await press('Import stops');

  expect(await screen.findByText('Fill many run-sheets at once')).toBeOnTheScreen();
});
