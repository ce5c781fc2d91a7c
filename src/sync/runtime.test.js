import { buildUser, buildWrite } from '../../dev/testing/builders';
import { answerSync } from '../../dev/testing/fakeApi';
import {
  createTestPhone,
  flushPromises,
  launchRuntime,
  signInAs,
} from '../../dev/testing/testRuntime';

const mia = buildUser();
const tom = buildUser({ name: 'Tom Walker', email: 'tom@example.com' });

/** Signs Mia in and queues one write that the server cannot take yet. */
async function openPhoneWithUnsentItem() {
  const { api, device } = createTestPhone(mia, tom);
  api.refuse('POST /sync', 503, 'service_unavailable');
  const runtime = await launchRuntime(device);
  const account = await signInAs(runtime, mia);
  await account.submit(buildWrite());
  await flushPromises();
  return { api, device, runtime };
}

test('restores the stored user with no signal', async () => {
  const { device } = await openPhoneWithUnsentItem();
  device.network.setConnected(false);

  const runtime = await launchRuntime(device);
  await flushPromises();

  expect(runtime.getState().user).toEqual(mia);
});

test('a keychain read error signs no one out', async () => {
  const { device } = await openPhoneWithUnsentItem();
  device.secureStore.getItem.mockRejectedValue(new Error('User interaction is not allowed'));

  const runtime = await launchRuntime(device);
  await flushPromises();

  expect(runtime.getState().user).toEqual(mia);
});

test('a second user does not see the items of the first', async () => {
  const { runtime } = await openPhoneWithUnsentItem();
  await runtime.signOut();

  const account = await signInAs(runtime, tom);

  expect(account.outbox.getState().items).toEqual([]);
});

test('items left at sign-out are sent with the token of their author', async () => {
  const { api, device, runtime } = await openPhoneWithUnsentItem();
  await runtime.signOut();
  await signInAs(runtime, tom);
  await flushPromises();
  const acceptItems = jest.fn(answerSync());
  api.on('POST /sync', acceptItems);

  await launchRuntime(device);
  await flushPromises();

  expect(acceptItems.mock.calls.map(([request]) => request.token)).toEqual([`access-${mia.id}`]);
});

test('sign-out keeps the refresh token while items are unsent', async () => {
  const { api, runtime } = await openPhoneWithUnsentItem();

  await runtime.signOut();
  await flushPromises();

  expect(api.listRequests('POST /auth/logout')).toEqual([]);
});

test('the refresh token is revoked once the last item is sent', async () => {
  const { api, device, runtime } = await openPhoneWithUnsentItem();
  await runtime.signOut();
  api.on('POST /sync', answerSync());

  await runtime.syncNow();

  expect(api.listRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: `refresh-${mia.id}` } },
  ]);
  expect(await device.secureStore.getAllKeys()).toEqual([]);
});

test('a disabled account is signed out with its reason', async () => {
  const { api, runtime } = await openPhoneWithUnsentItem();
  api
    .refuse('POST /sync', 403, 'account_disabled')
    .refuse('POST /auth/refresh', 403, 'account_disabled');

  await runtime.syncNow();

  expect(runtime.getState()).toMatchObject({ user: null, signOutCode: 'account_disabled' });
});

test('the queue of an expired sign-in is sent after signing in again', async () => {
  const { api, runtime } = await openPhoneWithUnsentItem();
  api
    .refuse('POST /sync', 401, 'token_invalid')
    .refuse('POST /auth/refresh', 401, 'session_expired');
  await runtime.syncNow();
  api.on('POST /sync', answerSync());

  const account = await signInAs(runtime, mia);
  await flushPromises();

  expect(account.outbox.getState().items).toMatchObject([{ status: 'sent' }]);
});
