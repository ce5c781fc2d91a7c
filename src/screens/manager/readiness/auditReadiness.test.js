import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../../dev/testing/builders';
import {
  buildEvidenceExport,
  buildKpi,
  buildPeriod,
} from '../../../../dev/testing/readinessBuilders';
import { press, renderApp } from '../../../../dev/testing/renderApp';

const PERIODS = [
  buildPeriod({
    from: '2027-01-25',
    to: '2027-02-21',
    isCurrent: false,
    preTrips: buildKpi(8, 10),
  }),
  buildPeriod({ preTrips: buildKpi(9, 10) }),
];

async function openReadiness(routes) {
  const app = await renderApp({
    user: buildUser({ role: 'manager' }),
    routes: { 'GET /readiness': { periods: PERIODS }, ...routes },
  });
  await press('More', 'tab');
  await press(/Audit readiness/);
  return app;
}

async function openExports(exports, routes) {
  const app = await openReadiness({ 'GET /evidence-exports': () => buildPage(exports), ...routes });
  await press('Export evidence');
  return app;
}

test('summarises the trend for screen readers', async () => {
  await openReadiness();

  expect(await screen.findByLabelText(/from 25 Jan, 80%; from 22 Feb, 90%$/)).toBeOnTheScreen();
});

test('explains an operator with no records', async () => {
  await openReadiness({ 'GET /readiness': { periods: [buildPeriod()] } });

  expect(await screen.findByText('No figures yet')).toBeOnTheScreen();
});

test('lists the records of the chosen period', async () => {
  const record = { id: buildUser().id, driverName: 'Sam Ricci', missedDay: '2027-01-26' };
  await openReadiness({
    'GET /readiness/pre-trips': ({ params }) =>
      buildPage(params.period === '2027-01-25' ? [{ ...record, day: params.period }] : []),
  });

  await press('Previous period');
  await press(/Shifts with a signed pre-trip/);

  expect(await screen.findByText(/No pre-trip on Tue 26 Jan/)).toBeOnTheScreen();
});

test('requests the chosen range', async () => {
  const requestExport = jest.fn(() => buildEvidenceExport({ status: 'queued' }));
  await openExports([], { 'POST /evidence-exports': requestExport });

  await press('New export');
  await press('12 weeks');
  await press('Build export');

  expect(requestExport.mock.calls[0][0].body).toEqual({ from: '2026-12-08', to: '2027-03-01' });
});

test('explains a refused request', async () => {
  const { api } = await openExports([]);
  api.refuse('POST /evidence-exports', 409, 'export_queue_full');

  await press('New export');
  await press('Build export');

  expect(await screen.findByText(/Three exports are already waiting/)).toBeOnTheScreen();
});

test('updates progress on a server event', async () => {
  const exports = [buildEvidenceExport({ status: 'queued', progressPercent: 0 })];
  const { api, emitChange } = await openExports(exports);
  await screen.findByText(/Waiting to start/);

  const buildingExport = buildEvidenceExport({ status: 'building', progressPercent: 40 });
  api.on('GET /evidence-exports', buildPage([buildingExport]));
  await emitChange(['exports']);

  expect(await screen.findByText(/Building, 40% done/)).toBeOnTheScreen();
});

test('retries a failed export with its range', async () => {
  const requestExport = jest.fn(() => buildEvidenceExport({ status: 'queued' }));
  await openExports([buildEvidenceExport({ status: 'failed' })], {
    'POST /evidence-exports': requestExport,
  });

  await press('Try again');

  expect(requestExport.mock.calls[0][0].body).toEqual({ from: '2027-02-02', to: '2027-03-01' });
});

test('shares a ready export as a ZIP', async () => {
  const evidenceExport = buildEvidenceExport();
  const { device } = await openExports([evidenceExport]);

  await press('Share');

  expect(device.fileSharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: evidenceExport.fileName, mimeType: 'application/zip' }),
  );
});
