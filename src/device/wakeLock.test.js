import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from './wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('releases the tag that it acquired', async () => {
  await wakeLock.acquire();
  await wakeLock.release();

  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('resolves when Android has no activity', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));

  await expect(wakeLock.release()).resolves.toBeUndefined();
});
