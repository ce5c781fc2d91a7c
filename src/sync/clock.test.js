import { NOW } from '../../dev/testing/builders';
import { createMemoryStorage } from '../../dev/testing/testDevice';
import { HOUR_MS } from '../utils/time';
import { createClock } from './clock';
import { createLocalStore } from './localStore';

const createTestClock = (storage = createMemoryStorage()) =>
  createClock(createLocalStore(storage, 'app'));

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('corrects a phone clock that is an hour slow', () => {
  const clock = createTestClock();

  clock.recordServerTime({ sentAt: NOW, serverTime: NOW + HOUR_MS });

  expect(clock.now()).toBe(NOW + HOUR_MS);
});

test('a slow response does not move a correct clock', () => {
  const clock = createTestClock();

  clock.recordServerTime({ sentAt: NOW - 60_000, serverTime: NOW - 59_000 });

  expect(clock.now()).toBe(NOW);
});

test('keeps the offset across a restart', async () => {
  const storage = createMemoryStorage();
  createTestClock(storage).recordServerTime({ sentAt: NOW, serverTime: NOW - HOUR_MS });
  const restartedClock = createTestClock(storage);

  await restartedClock.load();

  expect(restartedClock.now()).toBe(NOW - HOUR_MS);
});
