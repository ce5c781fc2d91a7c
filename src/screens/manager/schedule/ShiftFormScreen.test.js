import { screen } from '@testing-library/react-native';
import { buildPerson, buildVehicleSummary } from '../../../../dev/testing/builders';
import { LOST_RESPONSE } from '../../../../dev/testing/fakeApi';
import { press } from '../../../../dev/testing/renderApp';
import { renderSchedule } from '../../../../dev/testing/renderSchedule';
import { buildProblem, buildScheduledShift } from '../../../../dev/testing/scheduleBuilders';

const CREATE_ROUTE = 'POST /schedule/shifts';
const driver = buildPerson();
const vehicle = buildVehicleSummary();

async function fillFreeDriversShift(check) {
  const app = await renderSchedule(
    { drivers: [driver], vehicles: [vehicle] },
    {
      'GET /schedule/availability': { drivers: [], vehicles: [{ vehicle, problem: null }] },
      'POST /schedule/check': { refusals: [], warnings: [], ...check },
      [CREATE_ROUTE]: buildScheduledShift(),
    },
  );
  await press('Mia Nguyen, free, add a shift');
  await press('Choose a truck');
  await press(/XB18RD/);
  return app;
}

test('adds a shift for the free driver who was tapped', async () => {
  const { api } = await fillFreeDriversShift();

  await press('Save shift');

  expect(api.listRequests(CREATE_ROUTE)[0].body.plan).toMatchObject({
    driverId: driver.id,
    vehicleId: vehicle.id,
    plannedStart: '2027-02-28T19:00:00.000Z',
  });
});

test('shows a refusal before saving', async () => {
  const refusal = buildProblem({ code: 'vehicle_archived', message: 'XB18RD is archived.' });

  await fillFreeDriversShift({ refusals: [refusal] });

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save shift' })).toBeDisabled();
});

test('saves in spite of a fatigue warning', async () => {
  const { api } = await fillFreeDriversShift({ warnings: [buildProblem()] });

  await press('Save anyway');

  expect(api.listRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('retries a lost save with the same id', async () => {
  const { api } = await fillFreeDriversShift();
  api.on(CREATE_ROUTE, () => {
    throw LOST_RESPONSE;
  });

  await press('Save shift');
  await press('Save shift');

  const [first, second] = api.listRequests(CREATE_ROUTE);
  expect(second.body.id).toBe(first.body.id);
});

test('suggests an unpaid break and shows the hours that pay expects', async () => {
  await fillFreeDriversShift();

  expect(screen.getByLabelText('Unpaid breaks')).toHaveDisplayValue('30');
  expect(screen.getByText('Pay expects 8 h 30 min of work')).toBeOnTheScreen();
});

test('repeats a shift on the next day under a new id', async () => {
  const { api } = await fillFreeDriversShift();

  await press('Save and repeat next day');
  await press('Save shift');

  const [first, second] = api.listRequests(CREATE_ROUTE).map(({ body }) => body);
  expect(second.id).not.toBe(first.id);
  expect(second.plan).toEqual({
    ...first.plan,
    plannedStart: '2027-03-01T19:00:00.000Z',
    plannedEnd: '2027-03-02T04:00:00.000Z',
  });
});
