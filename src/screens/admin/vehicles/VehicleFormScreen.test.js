import { screen, waitFor } from '@testing-library/react-native';
import { buildPerson, buildShift } from '../../../../dev/testing/builders';
import { buildVehicle, buildVehicleOverview } from '../../../../dev/testing/fleetBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderVehicle, renderVehicleList } from '../../../../dev/testing/renderVehicleApp';
import { createId } from '../../../utils/ids';

const vehicle = buildVehicle();

async function fillNewVehicle() {
  const app = await renderVehicleList({ role: 'admin', routes: { 'POST /vehicles': vehicle } });
  await press('Add a vehicle');
  await fill('Rego', 'xn-55 ta');
  await fill('Make', 'Hino');
  await fill('Model', '500');
  return app;
}

async function openEditor(options) {
  const app = await renderVehicle({ role: 'admin', vehicle, ...options });
  await press('Edit vehicle');
  return app;
}

test('registers a vehicle with a normalised rego', async () => {
  const { api } = await fillNewVehicle();

  await press('Save vehicle');

  await waitFor(() => expect(api.listRequests('POST /vehicles')).toHaveLength(1));
  expect(api.listRequests('POST /vehicles')[0].body).toMatchObject({ rego: 'XN55TA' });
});

test('withdraws the discard question when a slow save succeeds', async () => {
  const { api } = await fillNewVehicle();
  let answerRequest;
  api.on('POST /vehicles', () => new Promise((resolve) => (answerRequest = resolve)));
  await press('Save vehicle');
  await press('Back');
  await screen.findByText('Discard these changes?');

  answerRequest(vehicle);

  await waitFor(() => expect(screen.queryByText('Discard these changes?')).toBeNull());
});

test('shows a duplicate rego at its field', async () => {
  const { api } = await fillNewVehicle();
  api.refuse('POST /vehicles', 409, 'rego_taken');

  await press('Save vehicle');

  expect(await screen.findByText('Another vehicle in your fleet has this rego.')).toBeVisible();
});

test('refuses a height that cannot be routed', async () => {
  await fillNewVehicle();
  await fill('Height', '43');

  await press('Save vehicle');

  expect(await screen.findByText('Enter 1 to 5 m')).toBeVisible();
});

test('saves an edit without undoing a service that was added meanwhile', async () => {
  const route = 'PUT /vehicles/{id}';
  const { api, emitChange } = await openEditor({ routes: { [route]: vehicle } });
  await fill('Model', 'FVL');
  const servicedVehicle = { ...vehicle, nextServiceKm: 140_000 };
  api.on('GET /vehicles/{id}/overview', buildVehicleOverview({ vehicle: servicedVehicle }));
  await emitChange(['vehicles']);
  await screen.findByDisplayValue('140000');

  await press('Save vehicle');

  await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  expect(api.listRequests(route)[0].body).toMatchObject({ model: 'FVL', nextServiceKm: 140_000 });
});

test('lists the planned shifts that archiving affects', async () => {
  const plannedShift = {
    id: createId(),
    driver: buildPerson(),
    plannedStart: '2027-03-02T06:00:00+11:00',
    plannedEnd: '2027-03-02T15:00:00+11:00',
  };
  await openEditor({ overview: { plannedShifts: [plannedShift] } });

  await press(/Archive vehicle/);

  expect(await screen.findByText(/Mia Nguyen, Tomorrow 6:00 am/)).toBeVisible();
});

test('says who has a vehicle that cannot be archived', async () => {
  const shift = buildShift({ vehicle, status: 'active', startedAt: '2027-03-01T05:10:00+11:00' });

  await openEditor({ overview: { activeShifts: [shift] } });

  expect(await screen.findByText('On shift with Mia Nguyen')).toBeVisible();
});
