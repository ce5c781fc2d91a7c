import { screen, waitFor, within } from '@testing-library/react-native';
import { buildUser, NOW } from '../../../../dev/testing/builders';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';
import { buildUserDetail, buildUserShift } from '../../../../dev/testing/userBuilders';
import { HOUR_MS, toIsoString } from '../../../utils/time';

const NO_DELAYED_MAIL = { delayedCount: 0, delayedSince: null };

async function openUsers({ user = buildUserDetail(), mailStatus = NO_DELAYED_MAIL } = {}) {
  const app = await renderApp({
    user: buildUser({ role: 'admin' }),
    routes: {
      'GET /users': { items: [user], nextCursor: null },
      'GET /users/mail-status': mailStatus,
      'GET /users/{id}': user,
    },
  });
  await press('More', 'tab');
  await press(/Admin$/);
  await press(/Users/);
  return app;
}

async function openUser(overrides) {
  const user = buildUserDetail(overrides);
  const { api } = await openUsers({ user });
  await press(/Sam Ricci/);
  return { api, user };
}

async function submitNewUser() {
  await press('Add user');
  await fill('Full name', ' Sam Ricci ');
  await fill('E-mail', 'sam@example.com');
  await press('Add and send password');
}

test('combines the role and status filters', async () => {
  const { api } = await openUsers();

  await press('Drivers');
  await press('Invited');

  await waitFor(() =>
    expect(api.listRequests('GET /users').at(-1).params).toMatchObject({
      role: 'driver',
      status: 'invited',
    }),
  );
});

test('shows a banner while e-mail is delayed', async () => {
  await openUsers({ mailStatus: { delayedCount: 2, delayedSince: toIsoString(NOW - HOUR_MS) } });

  expect(await screen.findByText(/^2 e-mails waiting since 5:00 am/)).toBeOnTheScreen();
});

test('adds a driver, with blank fields as null', async () => {
  const { api } = await openUsers();
  api.on('POST /users', buildUserDetail());

  await submitNewUser();

  await screen.findByRole('button', { name: 'Edit' });
  expect(api.listRequests('POST /users')[0].body).toEqual({
    role: 'driver',
    name: 'Sam Ricci',
    email: 'sam@example.com',
    phone: null,
    licenceNo: null,
    licenceExpiry: null,
    baseTimeZone: null,
  });
});

test('keeps the input when the e-mail address is in use', async () => {
  const { api } = await openUsers();
  api.refuse('POST /users', 409, 'email_taken');

  await submitNewUser();

  expect(await screen.findByText(/Someone already signs in with/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
});

test('keeps the other details when one is edited', async () => {
  const { api, user } = await openUser({ licenceExpiry: '2028-05-01' });
  api.on('PUT /users/{id}', user);
  await press('Edit');

  await fill('Phone', '0491 570 156');
  await press('Save changes');

  await screen.findByRole('button', { name: 'Edit' });
  expect(api.listRequests('PUT /users/{id}')[0].body).toMatchObject({
    phone: '0491 570 156',
    licenceExpiry: '2028-05-01',
  });
});

test('resends an expired one-time password', async () => {
  const invitation = { status: 'expired', expiresAt: toIsoString(NOW) };
  const { api, user } = await openUser({ status: 'invited', invitation });
  const resentUser = { ...user, invitation: { ...invitation, status: 'queued' } };
  await screen.findByText('One-time password expired');
  api.on('POST /users/{id}/invitation', resentUser).on('GET /users/{id}', resentUser);

  await press('Resend password');

  expect(await screen.findByText('Sending their one-time password')).toBeOnTheScreen();
});

test('explains a refused address on the user', async () => {
  await openUser({ mailProblem: 'address_refused' });

  expect(await screen.findByText(/refused this address/)).toBeOnTheScreen();
});

test('shows the last sync and the active shift before deactivating a driver', async () => {
  const lastSyncedAt = toIsoString(NOW - 3.5 * HOUR_MS);
  await openUser({ lastSyncedAt, shifts: [buildUserShift()], shiftCount: 1 });

  await press(/Deactivate$/);

  const sheet = within(await screen.findByLabelText('Deactivate Sam Ricci?'));
  expect(sheet.getByText('Phone last synced 3 h ago')).toBeOnTheScreen();
  expect(sheet.getByText('On shift since 6:00 am')).toBeOnTheScreen();
});

test('reactivates a deactivated user', async () => {
  const { api, user } = await openUser({ status: 'deactivated' });
  const activeUser = { ...user, status: 'active' };
  await screen.findByRole('button', { name: 'Reactivate' });
  api.on('POST /users/{id}/reactivation', activeUser).on('GET /users/{id}', activeUser);

  await press('Reactivate');

  expect(await screen.findByRole('button', { name: /Deactivate$/ })).toBeOnTheScreen();
});

test('blocks a role change while the driver is on shift', async () => {
  await openUser({ shifts: [buildUserShift()], shiftCount: 1 });

  await press(/Change role/);
  await press(/Manager/, 'radio');

  expect(screen.getByRole('button', { name: 'Save role' })).toBeDisabled();
});

test('offers no deactivation for the last admin', async () => {
  await openUser({ role: 'admin', isLastAdmin: true });

  expect(await screen.findByText(/only active admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deactivate$/ })).toBeNull();
});

test('offers no change to a deleted user', async () => {
  await openUser({ status: 'deleted', email: null, deletedAt: toIsoString(NOW) });

  await screen.findByText(/They deleted their account/);

  expect(screen.queryByRole('button', { name: /Edit|Reactivate|Change role/ })).toBeNull();
});
