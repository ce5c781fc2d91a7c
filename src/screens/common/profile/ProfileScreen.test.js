import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../../dev/testing/builders';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';

async function openProfile(userOverrides, { permissionStatus = 'granted' } = {}) {
  const app = await renderApp({ user: buildUser(userOverrides) });
  app.device.permissions.getStatus.mockResolvedValue(permissionStatus);
  await press('More', 'tab');
  await press(/Mia Nguyen/);
  return app;
}

async function submitPasswordChange() {
  await press(/Change password/);
  await fill('Current password', 'correct-password');
  await fill('New password', 'three blue trailers');
  await press('Save password');
}

test.each([
  ['2027-02-28', 'Expired'],
  ['2027-03-31', '30 days left'],
])('shows a licence that expires on %s as "%s"', async (licenceExpiry, expectedLabel) => {
  await openProfile({ licenceExpiry });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('keeps the chosen theme', async () => {
  const { device } = await openProfile();

  await press('Dark', 'radio');

  expect(await device.storage.getItem('theme-preference')).toBe('dark');
});

test('explains a permission before requesting it', async () => {
  const { device } = await openProfile({}, { permissionStatus: 'askable' });

  await press(/Location/);
  await press('Continue');

  expect(device.permissions.request).toHaveBeenCalledWith('location');
});

test('opens the phone’s settings for a blocked permission', async () => {
  const { device } = await openProfile({}, { permissionStatus: 'blocked' });

  await press(/Camera/);
  await press('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('shows a manager only the camera permission', async () => {
  await openProfile({ role: 'manager' });

  expect(await screen.findByText('Camera')).toBeOnTheScreen();
  expect(screen.queryByText('Location')).toBeNull();
});

test('confirms a password change', async () => {
  const { api, device, user } = await openProfile();
  api.on('POST /me/password', user);

  await submitPasswordChange();

  await screen.findByText('Permissions');
  expect(device.toast.show).toHaveBeenCalledWith('Password changed');
});

test('explains a wrong current password', async () => {
  const { api } = await openProfile();
  api.refuse('POST /me/password', 422, 'wrong_current_password');

  await submitPasswordChange();

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
});
