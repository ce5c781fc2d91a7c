import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildShift } from '../../../../dev/testing/builders';
import { LOST_RESPONSE } from '../../../../dev/testing/fakeApi';
import { buildServiceRecord, buildVehicle } from '../../../../dev/testing/fleetBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';
import { renderVehicle, renderVehicleList } from '../../../../dev/testing/renderVehicleApp';

const vehicle = buildVehicle();
const ODOMETER_ROUTE = 'PUT /vehicles/{id}/odometer';
const SERVICE_ROUTE = 'POST /service-records';

async function fillServiceRecord() {
  await press('Add service record');
  await screen.findByLabelText('Work done');
  await fill('Odometer', '99100');
  await fill('Work done', 'Oil and filters');
  await fill('Cost', '840.5');
}

describe('the vehicle list', () => {
  test('sends a manager with no vehicles to Admin, with no add action', async () => {
    await renderVehicleList();

    expect(await screen.findByText('No vehicles yet – add one in Admin')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  test('warns about a service that is due', async () => {
    await renderVehicleList({ vehicles: [buildVehicle({ nextServiceKm: 99_800 })] });

    expect(await screen.findByText('Service due')).toBeVisible();
  });

  test('requests archived vehicles for an admin', async () => {
    const { api } = await renderVehicleList({ role: 'admin' });

    await press('Archived');

    await screen.findByText('No vehicles match');
    expect(api.listRequests('GET /vehicles').at(-1).params).toMatchObject({ isArchived: true });
  });
});

describe('a vehicle', () => {
  test('names the driver who has it', async () => {
    const shift = buildShift({ vehicle, status: 'active', startedAt: '2027-03-01T05:10:00+11:00' });

    await renderVehicle({ vehicle, overview: { activeShifts: [shift] } });

    expect(await screen.findByText('With Mia Nguyen')).toBeVisible();
  });

  test('lets an admin renew the rego from its row', async () => {
    await renderVehicle({ vehicle, role: 'admin' });

    await press(/Rego expiry/);

    expect(await screen.findByRole('button', { name: 'Save vehicle' })).toBeVisible();
  });

  test('opens the first planned shift that needs another vehicle', async () => {
    const shift = buildShift({ vehicle });
    const { api } = await renderVehicle({
      vehicle: { ...vehicle, status: 'out_of_service' },
      overview: { plannedShifts: [shift] },
    });

    await press('Next shift');

    await waitFor(() => expect(api.listRequests('GET /shifts/{id}')).not.toHaveLength(0));
  });

  test('takes no new records once archived', async () => {
    await renderVehicle({ vehicle: buildVehicle({ archivedAt: '2027-02-01T00:00:00Z' }) });

    await screen.findByText(/^Archived\. Its records are kept/);

    expect(screen.queryByRole('button', { name: 'Add service record' })).toBeNull();
  });
});

describe('the odometer', () => {
  test('sends a lower reading only with a reason', async () => {
    const { api } = await renderVehicle({ vehicle, routes: { [ODOMETER_ROUTE]: vehicle } });
    await press(/Update odometer/);
    await fill('Odometer', '89000');
    await press('Save odometer');

    await fill('Reason for the correction', 'Typo');
    await press('Save correction');

    await waitFor(() =>
      expect(api.listRequests(ODOMETER_ROUTE).map(({ body }) => body)).toEqual([
        { odometerKm: 89_000, reason: 'Typo' },
      ]),
    );
  });

  test('asks about an implausible jump', async () => {
    await renderVehicle({ vehicle });
    await press(/Update odometer/);
    await fill('Odometer', '990000');

    await press('Save odometer');

    expect(await screen.findByText('Is 990,000 km right?')).toBeVisible();
  });
});

describe('a new service record', () => {
  test('counts the next service from the entered odometer and date', async () => {
    const routes = { [SERVICE_ROUTE]: buildServiceRecord({ vehicle }) };
    const { api } = await renderVehicle({ vehicle, routes });
    await fillServiceRecord();
    await press('+20,000 km');
    await press('+6 months');

    await press('Save service record');

    await screen.findByText('History');
    expect(api.listRequests(SERVICE_ROUTE)[0].body).toMatchObject({
      cost: '840.50',
      nextServiceKm: 119_100,
      nextServiceDate: '2027-09-01',
    });
  });

  test('keeps its id when it is saved again after a lost response', async () => {
    const loseResponse = () => Promise.reject(LOST_RESPONSE);
    const { api } = await renderVehicle({ vehicle, routes: { [SERVICE_ROUTE]: loseResponse } });
    await fillServiceRecord();
    await press('Save service record');
    await screen.findByText('No signal. Check your connection and try again.');

    await press('Save service record');

    await waitFor(() => expect(api.listRequests(SERVICE_ROUTE)).toHaveLength(2));
    const [first, second] = api.listRequests(SERVICE_ROUTE);
    expect(second.body).toEqual(first.body);
  });
});

describe('a saved service record', () => {
  const CORRECTION_ROUTE = 'PUT /service-records/{id}';
  const REMOVAL_ROUTE = 'DELETE /service-records/{id}';
  const record = buildServiceRecord({ vehicle });
  const entry = { type: 'service', id: record.id, occurredAt: record.recordedAt, record };

  async function openRecord(vehicleOverrides) {
    const app = await renderVehicle({
      vehicle: { ...vehicle, ...vehicleOverrides },
      routes: {
        'GET /vehicles/{id}/timeline': buildPage([entry]),
        [CORRECTION_ROUTE]: record,
        [REMOVAL_ROUTE]: () => undefined,
      },
    });
    await press(/Oil and filters/);
    return app;
  }

  test('opens from the timeline', async () => {
    await openRecord();

    expect(await screen.findByText('Eastern Creek Diesel')).toBeVisible();
  });

  test('keeps its other details when one is corrected', async () => {
    const { api } = await openRecord();
    await press('Edit');
    await screen.findByLabelText('Work done');
    await fill('Cost', '84.05');

    await press('Save service record');

    await screen.findByText('History');
    expect(api.listRequests(CORRECTION_ROUTE)[0].body).toEqual({
      date: '2027-02-01',
      odometerKm: 95_000,
      work: 'Oil and filters',
      cost: '84.05',
      provider: 'Eastern Creek Diesel',
      nextServiceKm: 120_000,
      nextServiceDate: '2027-08-01',
    });
  });

  test('leaves the timeline once it is removed', async () => {
    const { api } = await openRecord();
    await press('Remove');
    api.on('GET /vehicles/{id}/timeline', buildPage());

    await press('Remove record');

    expect(await screen.findByText('No records yet')).toBeVisible();
  });

  test('is read-only on an archived vehicle', async () => {
    await openRecord({ archivedAt: '2027-02-10T00:00:00Z' });

    await screen.findByText('Eastern Creek Diesel');

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});
