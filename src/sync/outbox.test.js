import { buildUser, buildWrite } from '../../dev/testing/builders';
import { answerSync, buildRefusal, LOST_RESPONSE } from '../../dev/testing/fakeApi';
import {
  createTestPhone,
  flushPromises,
  launchRuntime,
  signInAs,
} from '../../dev/testing/testRuntime';
import { getPhotoPath } from '../domain/photo';
import { createId } from '../utils/ids';
import { DAY_MS } from '../utils/time';

const user = buildUser();

async function openSignedInPhone() {
  const { api, device } = createTestPhone(user);
  const runtime = await launchRuntime(device);
  const account = await signInAs(runtime, user);
  await flushPromises();
  return { api, device, runtime, account };
}

async function buildWriteWithPhoto(device) {
  const photoId = createId();
  await device.photoFiles.save('file:///cache/photo.jpg', getPhotoPath(user.id, photoId));
  return buildWrite({ photoIds: [photoId] });
}

async function submitOffline({ account, device }, ...writes) {
  device.network.setConnected(false);
  for (const write of writes) await account.submit(write);
  await flushPromises();
}

async function reconnectDevice(device) {
  device.network.setConnected(true);
  await flushPromises();
}

const listStatuses = (account) => account.outbox.getState().items.map((item) => item.status);
const listSentIds = (api) =>
  api.listRequests('POST /sync').flatMap(({ body }) => body.items.map(({ id }) => id));
const refuseItem = (write) =>
  answerSync(({ id }) => id === write.payload.id && { status: 409, code: 'pre_trip_missing' });

test('sends writes made offline, in order, after a restart', async () => {
  const phone = await openSignedInPhone();
  const writes = [buildWrite(), buildWrite(), buildWrite()];
  await submitOffline(phone, ...writes);
  await launchRuntime(phone.device);

  await reconnectDevice(phone.device);

  expect(listSentIds(phone.api)).toEqual(writes.map((write) => write.payload.id));
});

test('rejects a write that storage refuses', async () => {
  const { account, device } = await openSignedInPhone();
  device.storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(account.submit(buildWrite())).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
  expect(listStatuses(account)).toEqual([]);
});

test('stores a repeated submit once', async () => {
  const phone = await openSignedInPhone();
  const write = buildWrite();

  await submitOffline(phone, write, write);

  expect(listStatuses(phone.account)).toEqual(['queued']);
});

test('sends the same id again after a lost response', async () => {
  const { api, account } = await openSignedInPhone();
  const write = buildWrite();
  api.on('POST /sync', jest.fn(answerSync()).mockRejectedValueOnce(LOST_RESPONSE));

  await account.submit(write);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listSentIds(api)).toEqual([write.payload.id, write.payload.id]);
  expect(listStatuses(account)).toEqual(['sent']);
});

test('retries after 5 s, doubling to 5 min', async () => {
  const { api, account } = await openSignedInPhone();
  const attemptTimes = [];
  api.on('POST /sync', () => {
    attemptTimes.push(Date.now());
    throw buildRefusal(503, 'service_unavailable');
  });

  await account.submit(buildWrite());
  await jest.advanceTimersByTimeAsync(915_000);

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test('reconnecting skips the remaining backoff', async () => {
  const phone = await openSignedInPhone();
  await submitOffline(phone, buildWrite());
  await jest.advanceTimersByTimeAsync(620_000);

  await reconnectDevice(phone.device);

  expect(listStatuses(phone.account)).toEqual(['sent']);
});

test('a rejected item does not block the next', async () => {
  const phone = await openSignedInPhone();
  const rejectedWrite = buildWrite();
  phone.api.on('POST /sync', refuseItem(rejectedWrite));
  await phone.account.submit(rejectedWrite);
  await flushPromises();

  await phone.account.submit(buildWrite());
  await flushPromises();

  expect(listStatuses(phone.account)).toEqual(['failed', 'sent']);
});

test('an item waits while the item that it depends on is rejected', async () => {
  const { api, account } = await openSignedInPhone();
  const rejectedWrite = buildWrite();
  api.on('POST /sync', refuseItem(rejectedWrite));
  await account.submit(rejectedWrite);
  await flushPromises();

  await account.submit(buildWrite({ dependsOnId: rejectedWrite.payload.id }));
  await flushPromises();

  expect(listSentIds(api)).toEqual([rejectedWrite.payload.id]);
});

test('removing a rejected item releases the item that waited on it', async () => {
  const { api, account } = await openSignedInPhone();
  const rejectedWrite = buildWrite();
  api.on('POST /sync', refuseItem(rejectedWrite));
  await account.submit(rejectedWrite);
  await flushPromises();
  await account.submit(buildWrite({ dependsOnId: rejectedWrite.payload.id }));

  await account.outbox.discard(rejectedWrite.payload.id);
  await account.syncLoop.runNow();

  expect(listStatuses(account)).toEqual(['sent']);
});

test.each([400, 408, 413, 429, 500])(
  'HTTP %i on the whole request fails no item',
  async (status) => {
    const { api, account } = await openSignedInPhone();
    api.refuse('POST /sync', status, 'any_code');

    await account.submit(buildWrite());
    await flushPromises();

    expect(listStatuses(account)).toEqual(['queued']);
  },
);

test('an expired token is refreshed and fails no item', async () => {
  const { api, account } = await openSignedInPhone();
  api.on('POST /sync', (request) => {
    if (!request.token.startsWith('renewed')) throw buildRefusal(401, 'token_invalid');
    return answerSync()(request);
  });

  await account.submit(buildWrite());
  await flushPromises();

  expect(listStatuses(account)).toEqual(['sent']);
});

test('splits a backlog into requests of at most 200 items', async () => {
  const phone = await openSignedInPhone();
  await submitOffline(phone, ...Array.from({ length: 201 }, () => buildWrite()));

  await reconnectDevice(phone.device);

  expect(phone.api.listRequests('POST /sync').map(({ body }) => body.items.length)).toEqual([
    200, 1,
  ]);
});

test('uploads a photo after its record', async () => {
  const { api, account, device } = await openSignedInPhone();

  await account.submit(await buildWriteWithPhoto(device));
  await flushPromises();

  expect(api.requests.slice(-2).map(({ route }) => route)).toEqual(['POST /sync', 'POST /uploads']);
});

test('deletes a photo once the server has confirmed it', async () => {
  const { account, device } = await openSignedInPhone();

  await account.submit(await buildWriteWithPhoto(device));
  await flushPromises();

  expect(device.photoFiles.paths.size).toBe(0);
});

test('keeps a photo that failed to upload across a restart', async () => {
  const { api, account, device } = await openSignedInPhone();
  api.refuse('POST /uploads', 503, 'service_unavailable');
  await account.submit(await buildWriteWithPhoto(device));
  await flushPromises();

  await launchRuntime(device);

  expect(device.photoFiles.paths.size).toBe(1);
});

test('deletes at launch only the photos that no draft refers to', async () => {
  const { account, device } = await openSignedInPhone();
  const [keptId, removedId] = [createId(), createId()];
  await device.photoFiles.save('file:///a.jpg', getPhotoPath(user.id, keptId));
  await device.photoFiles.save('file:///b.jpg', getPhotoPath(user.id, removedId));
  await account.localValues.set('any-draft', { photos: [{ id: keptId }] });

  await launchRuntime(device);

  expect([...device.photoFiles.paths]).toEqual([getPhotoPath(user.id, keptId)]);
});

test('prunes old delivered items and keeps old rejected ones', async () => {
  const { api, account } = await openSignedInPhone();
  const rejectedWrite = buildWrite();
  api.on('POST /sync', refuseItem(rejectedWrite));
  await account.submit(rejectedWrite);
  await account.submit(buildWrite());
  await flushPromises();

  jest.setSystemTime(Date.now() + 30 * DAY_MS);
  await account.syncLoop.runNow();

  expect(listStatuses(account)).toEqual(['failed']);
});

test('prunes old delivered items while offline', async () => {
  const phone = await openSignedInPhone();
  await phone.account.submit(buildWrite());
  await flushPromises();
  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  await submitOffline(phone, buildWrite());

  expect(listStatuses(phone.account)).toEqual(['queued']);
});

test('rejects a write that no request could carry', async () => {
  const { account } = await openSignedInPhone();
  const write = buildWrite();
  write.payload.note = '€'.repeat(700_000);

  await expect(account.submit(write)).rejects.toMatchObject({ code: 'payload_too_large' });
});

test('sends queued writes when an offline copy is unreadable', async () => {
  const phone = await openSignedInPhone();
  const write = buildWrite();
  await submitOffline(phone, write);
  await phone.device.storage.setItem(`user/${user.id}/copies/diary`, '{"serverDa');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await launchRuntime(phone.device);

  await reconnectDevice(phone.device);

  expect(listSentIds(phone.api)).toEqual([write.payload.id]);
});
