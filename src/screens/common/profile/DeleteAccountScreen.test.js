import { screen } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';

async function openDeletionConfirmation() {
  const app = await renderApp({ routes: { 'POST /me/deletion': () => '' } });
  await press('More', 'tab');
  await press(/Mia Nguyen/);
  await press(/Delete my account/);
  await fill('Your password', 'correct-password');
  await press('Delete account');
  return app;
}

test('returns to sign-in with a confirmation', async () => {
  await openDeletionConfirmation();

  await press('Delete for good');

  expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
});

test('cancels the scheduled notifications', async () => {
  const { device } = await openDeletionConfirmation();
  device.notifications.replaceSchedule.mockClear();

  await press('Delete for good');

  await screen.findByText(/Your account has been deleted/);
  expect(device.notifications.replaceSchedule).toHaveBeenLastCalledWith([]);
});

test('requests nothing when the confirmation is cancelled', async () => {
  const { api } = await openDeletionConfirmation();

  await press('Cancel');

  expect(api.listRequests('POST /me/deletion')).toEqual([]);
});

test.each([
  [422, 'wrong_current_password', 'That is not your current password.'],
  [409, 'deletion_during_shift', /You are on a shift/],
])('shows the refusal %i %s', async (status, code, expectedText) => {
  const { api } = await openDeletionConfirmation();
  api.refuse('POST /me/deletion', status, code);

  await press('Delete for good');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
