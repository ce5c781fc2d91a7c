import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../../dev/testing/builders';
import { buildDriverSummary } from '../../../../dev/testing/fleetBuilders';
import { press, renderApp } from '../../../../dev/testing/renderApp';

async function renderDrivers({ role = 'manager', driver = buildDriverSummary() } = {}) {
  const { isOnShift: _isOnShift, ...profile } = driver;
  const app = await renderApp({
    user: buildUser({ role, name: 'Dan Murphy' }),
    routes: {
      'GET /drivers': buildPage([driver]),
      'GET /drivers/{id}': profile,
      'GET /drivers/{id}/shifts': { current: null, next: null, recent: [] },
      'GET /inspections': buildPage(),
    },
  });
  await press(/More/, 'tab');
  await press(/Drivers/);
  return app;
}

test('lists a licence that expires soon with its days left', async () => {
  await renderDrivers({ driver: buildDriverSummary({ licenceExpiry: '2027-03-27' }) });

  expect(await screen.findByText('Licence: 26 days left')).toBeVisible();
});

test('says when a driver has never synced', async () => {
  await renderDrivers({ driver: buildDriverSummary({ lastSyncedAt: null }) });

  expect(await screen.findByText(/Never synced/)).toBeVisible();
});

test('calls the driver', async () => {
  const { device } = await renderDrivers();
  await press(/Mia Nguyen/);

  await press('Call');

  expect(device.telephone.call).toHaveBeenCalledWith('0491 570 156');
});

test.each([
  ['manager', 0],
  ['admin', 1],
])('shows a %s %i Edit buttons', async (role, expectedCount) => {
  await renderDrivers({ role });

  await press(/Mia Nguyen/);

  await screen.findByText('None planned');
  expect(screen.queryAllByRole('button', { name: 'Edit driver' })).toHaveLength(expectedCount);
});
