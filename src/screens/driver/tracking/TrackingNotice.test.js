import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildShift, buildVehicleSummary, NOW } from '../../../../dev/testing/builders';
import { press } from '../../../../dev/testing/renderApp';
import { renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { flushPromises } from '../../../../dev/testing/testRuntime';
import { toIsoString } from '../../../utils/time';

const NOTICE = 'Tracking off – manager will see stale position';

function renderActiveShift() {
  const vehicle = buildVehicleSummary({ status: 'in_use' });
  const shift = buildShift({
    vehicle,
    status: 'active',
    startedAt: toIsoString(NOW),
    startOdometerKm: 1,
  });
  return renderDriverApp({ vehicle, shifts: [shift] });
}

async function renderWithPermission(status) {
  const { device, restart } = await renderActiveShift();
  let currentStatus = status;
  device.permissions.getStatus.mockImplementation(async (name) =>
    name === 'backgroundLocation' ? currentStatus : 'granted',
  );
  device.permissions.request.mockImplementation(async () => (currentStatus = 'granted'));
  await restart();
  return device;
}

test('shows no notice while tracking runs', async () => {
  await renderActiveShift();

  await screen.findByRole('button', { name: 'End shift' });

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('shows the notice and keeps the shift usable when permission is denied', async () => {
  await renderWithPermission('blocked');

  expect(await screen.findByText(NOTICE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'End shift' })).toBeEnabled();
});

test('explains before the phone’s prompt', async () => {
  const device = await renderWithPermission('askable');

  await press('Fix it');

  expect(await screen.findByText('Share your location on shift?')).toBeVisible();
  expect(device.permissions.request).not.toHaveBeenCalled();
});

test('the explainer can be declined on Android, but not on iOS', async () => {
  await renderWithPermission('askable');

  await press('Fix it');

  await screen.findByText('Share your location on shift?');
  const declineButtons = screen.queryAllByRole('button', { name: 'Not now' });
  expect(declineButtons).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('the notice leads to precise location when location is approximate', async () => {
  await renderWithPermission('approximate');

  await press('Fix it');

  expect(await screen.findByText('Precise location is off')).toBeVisible();
});

test('starts tracking when permission is granted later', async () => {
  const device = await renderWithPermission('askable');

  await press('Fix it');
  await press('Continue');

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  expect(device.backgroundLocation.isRunning).toBe(true);
});

test('opens the phone’s settings when permission is blocked', async () => {
  const device = await renderWithPermission('blocked');

  await press('Fix it');
  await press('Open settings');
  await act(flushPromises);

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('shows the notice when location services are off', async () => {
  const { device, restart } = await renderActiveShift();
  device.backgroundLocation.start.mockRejectedValue(new Error('location services are disabled'));

  await restart();

  expect(await screen.findByText(NOTICE)).toBeVisible();
});
