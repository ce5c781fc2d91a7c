import { buildUser, buildWrite } from '../../dev/testing/builders';
import {
  createTestPhone,
  flushPromises,
  launchRuntime,
  signInAs,
} from '../../dev/testing/testRuntime';
import { getPhotoPath } from '../domain/photo';

const mia = buildUser();
const tom = buildUser({ name: 'Tom Walker', email: 'tom@example.com' });
const DELETION = { currentPassword: 'correct-password' };

/** Signs Mia in on a phone that holds a draft with a photo. */
async function openPhone() {
  const { api, device } = createTestPhone(mia, tom);
  api.on('POST /me/deletion', () => '');
  const runtime = await launchRuntime(device);
  const account = await signInAs(runtime, mia);
  await account.localValues.set('draft', { photoId: 'photo-1' });
  await device.photoFiles.save('file:///camera.jpg', getPhotoPath(mia.id, 'photo-1'));
  return { account, api, device, runtime };
}

async function listStoredKeys({ photoFiles, secureStore, storage }, user) {
  const keys = [
    ...(await storage.getAllKeys()),
    ...(await secureStore.getAllKeys()),
    ...photoFiles.paths,
  ];
  return keys.filter((key) => key.includes(user.id));
}

test('removes every key, token and photo of the user', async () => {
  const { device, runtime } = await openPhone();

  await runtime.deleteAccount(DELETION);

  expect(await listStoredKeys(device, mia)).toEqual([]);
});

test('keeps the data of another user of the phone', async () => {
  const { device, runtime } = await openPhone();
  await runtime.signOut();
  await flushPromises();
  const expectedKeys = await listStoredKeys(device, mia);
  await signInAs(runtime, tom);

  await runtime.deleteAccount(DELETION);

  expect(await listStoredKeys(device, mia)).toEqual(expectedKeys);
});

test('sends an unsent item before the deletion request', async () => {
  const { account, api, runtime } = await openPhone();
  await flushPromises();
  await account.outbox.add(buildWrite());
  let syncCountAtDeletion;
  api.on('POST /me/deletion', () => {
    syncCountAtDeletion = api.listRequests('POST /sync').length;
    return '';
  });

  await runtime.deleteAccount(DELETION);

  expect(syncCountAtDeletion).toBe(1);
});

test('requests no deletion while an item cannot be sent', async () => {
  const { account, api, runtime } = await openPhone();
  api.refuse('POST /sync', 503, 'service_unavailable');
  await account.submit(buildWrite());

  await expect(runtime.deleteAccount(DELETION)).rejects.toMatchObject({
    code: 'unsent_items_remain',
  });

  expect(api.listRequests('POST /me/deletion')).toEqual([]);
});

test('erases the phone when the server reports a deletion made elsewhere', async () => {
  const { api, device, runtime } = await openPhone();
  api.refuse('GET /me', 401, 'account_deleted');
  api.refuse('POST /auth/refresh', 401, 'account_deleted');

  await runtime.reloadUser();

  expect(await listStoredKeys(device, mia)).toEqual([]);
});

test('finishes an interrupted erasure at the next launch', async () => {
  const { device, runtime } = await openPhone();
  jest.spyOn(device.secureStore, 'removeItem').mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(runtime.deleteAccount(DELETION)).rejects.toThrow('Keychain locked');

  await launchRuntime(device);
  await flushPromises();

  expect(await listStoredKeys(device, mia)).toEqual([]);
});

test('stores nothing that is written after the erasure', async () => {
  const { account, device, runtime } = await openPhone();
  await runtime.deleteAccount(DELETION);

  await account.localValues.set('draft', { note: 'Late autosave' });

  expect(await listStoredKeys(device, mia)).toEqual([]);
});
