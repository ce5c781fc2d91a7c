import { act, screen } from '@testing-library/react-native';
import { buildSetupProgress } from '../../../../dev/testing/adminSettingsBuilders';
import { buildUser } from '../../../../dev/testing/builders';
import { press, renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../utils/time';

const VEHICLE_ADDED = { hasVehicle: true, hasPoweredVehicle: true };

function renderGuide(progress, role = 'admin') {
  const routes = { 'GET /operator/setup': buildSetupProgress(progress) };
  return renderApp({ user: buildUser({ role }), routes });
}

test('tells a new operator to add a vehicle', async () => {
  await renderGuide();

  expect(await screen.findByText('No vehicles yet – add one in Admin')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a vehicle' })).toBeOnTheScreen();
});

test('gives a manager words instead of a button', async () => {
  await renderGuide({}, 'manager');

  expect(await screen.findByText(/^Only an admin can add vehicles/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a vehicle' })).toBeNull();
});

test('moves to the next step on returning to Today', async () => {
  const { api } = await renderGuide();
  await press(/^More/, 'tab');
  api.on('GET /operator/setup', buildSetupProgress(VEHICLE_ADDED));

  await press(/^Today/, 'tab');

  expect(await screen.findByRole('button', { name: 'Add a driver' })).toBeOnTheScreen();
});

test('says when the driver has not signed in', async () => {
  await renderGuide({ ...VEHICLE_ADDED, hasDriver: true, hasOfficePhone: true });

  expect(await screen.findByText(/^Your driver has not signed in yet/)).toBeOnTheScreen();
});

test('costs an established operator one request', async () => {
  const { api, emitChange } = await renderGuide({ hasInspection: true });

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  await emitChange(['today']);

  expect(screen.queryByText('Get started')).toBeNull();
  expect(api.listRequests('GET /operator/setup')).toHaveLength(1);
});
