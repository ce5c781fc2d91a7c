import { screen } from '@testing-library/react-native';
import { buildPerson, buildUser, buildVehicleSummary } from '../../dev/testing/builders';
import { buildToday } from '../../dev/testing/managerBuilders';
import { buildLiveVehicle } from '../../dev/testing/mapBuilders';
import { buildPayLine, buildPayRate, buildPayroll } from '../../dev/testing/payBuilders';
import { press } from '../../dev/testing/renderApp';
import { renderDriverApp } from '../../dev/testing/renderDriverApp';
import { renderManagerRunSheet } from '../../dev/testing/renderManagerRunSheet';
import { renderManagerToday } from '../../dev/testing/renderManagerToday';
import { buildRunSheet, buildStop } from '../../dev/testing/runSheetBuilders';
import { buildSchedule } from '../../dev/testing/scheduleBuilders';
import { createId } from '../utils/ids';

const ROW_COUNT = 200;
// A screenful, and the rows that a list draws ahead of a scroll.
const MAX_MOUNTED_ROW_COUNT = 30;

/** Builds ROW_COUNT rows from names that expectFewRowsMounted finds. */
function buildRows(buildRow) {
  return Array.from({ length: ROW_COUNT }, (_, index) => buildRow(`Row${index}`));
}

async function expectFewRowsMounted() {
  const rows = await screen.findAllByText(/Row\d+/);
  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
}

test('Today mounts few out-of-service vehicles', async () => {
  const outOfServiceVehicles = buildRows((rego) => ({
    vehicle: buildVehicleSummary({ rego }),
    since: '2027-03-01T05:19:00+11:00',
    defectId: createId(),
    itemCode: 'brakes',
    itemLabel: 'Brakes',
    note: 'Air leak',
    inspectionId: null,
    majorDefectCount: 1,
    affectedShifts: [],
  }));

  await renderManagerToday({ 'GET /today': buildToday({ outOfServiceVehicles }) });

  await expectFewRowsMounted();
  expect(screen.getByText('195 more out of service')).toBeOnTheScreen();
});

test('the sheet of missing pre-trips mounts few shifts', async () => {
  const missingPreTrips = buildRows((name) => ({
    shiftId: createId(),
    driver: buildPerson({ name }),
    vehicle: buildVehicleSummary(),
    dueAt: '2027-03-01T05:30:00+11:00',
  }));
  await renderManagerToday({ 'GET /today': buildToday({ missingPreTrips }) });

  await press('View: 200 pre-trips missing');

  await expectFewRowsMounted();
});

test('the schedule mounts few drivers', async () => {
  const drivers = buildRows((name) => buildPerson({ name }));
  const schedule = buildSchedule({ drivers, vehicles: [buildVehicleSummary()] });
  await renderManagerToday({ 'GET /schedule': schedule });

  await press('Schedule', 'tab');

  await expectFewRowsMounted();
});

test('the Live Map’s list mounts few trucks', async () => {
  const items = buildRows((name) => buildLiveVehicle({ driver: buildPerson({ name }) }));
  await renderManagerToday({ 'GET /vehicles/live': { items } });
  await press('Live Map', 'tab');

  await press('Show list');

  await expectFewRowsMounted();
});

test('Pay mounts few unflagged lines', async () => {
  const lines = buildRows((name) => buildPayLine({ name, status: 'draft' }));
  await renderManagerToday({ 'GET /payroll': buildPayroll(lines) });
  await press('More', 'tab');

  await press('Pay reconciliation');

  await expectFewRowsMounted();
});

test('Pay rates mounts few drivers', async () => {
  const items = buildRows((name) => buildPayRate({ driver: { id: createId(), name } }));
  await renderManagerToday({ 'GET /pay-rates': { items } }, { user: buildUser({ role: 'admin' }) });
  await press('More', 'tab');
  await press('Admin');

  await press(/^Pay rates/);

  await expectFewRowsMounted();
});

test('a manager’s run-sheet mounts few stops', async () => {
  const stops = buildRows((siteName) => buildStop({ siteName }));

  await renderManagerRunSheet(buildRunSheet({ stops }));

  await screen.findByText('Stops');
  await expectFewRowsMounted();
});

test('a driver’s run-sheet mounts few stops', async () => {
  const stops = buildRows((siteName) => buildStop({ siteName }));
  await renderDriverApp({ runSheets: [buildRunSheet({ stops })] });

  await press('Run-sheet', 'tab');

  await expectFewRowsMounted();
});
