import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const LONG_VALUE = `a${'€🚚'.repeat(600_000)}`;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await AsyncStorage.clear();
});

async function listRowValues() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value);
}

test('keeps every row within the size that Android can read', async () => {
  await createStorage().setItem('diary', LONG_VALUE);

  const byteCounts = (await listRowValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_ROW_BYTES);
});

test('never splits a surrogate pair', async () => {
  await createStorage().setItem('diary', `a${'🚚'.repeat(600_000)}`);

  expect((await listRowValues()).every((value) => value.isWellFormed())).toBe(true);
});

test('reads a long value after a restart', async () => {
  await createStorage().setItem('diary', LONG_VALUE);

  expect((await createStorage().getItem('diary')) === LONG_VALUE).toBe(true);
});

test('lists the key of a long value once', async () => {
  await createStorage().setItem('diary', LONG_VALUE);

  expect(await createStorage().getAllKeys()).toEqual(['diary']);
});

test('reads a value that was stored as one row', async () => {
  await AsyncStorage.setItem('diary', '{}');

  expect(await createStorage().multiGet(['diary', 'missing'])).toEqual([
    ['diary', '{}'],
    ['missing', null],
  ]);
});

test('keeps the later of two overlapping writes', async () => {
  const storage = createStorage();

  await Promise.all([storage.setItem('diary', LONG_VALUE), storage.setItem('diary', '{}')]);

  expect(await createStorage().getItem('diary')).toBe('{}');
});

test('keeps the previous value when a write fails', async () => {
  const storage = createStorage();
  await storage.setItem('diary', '{}');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('diary', LONG_VALUE)).rejects.toThrow('full');

  expect(await storage.getItem('diary')).toBe('{}');
});

test('removes every row of a long value', async () => {
  await createStorage().setItem('diary', LONG_VALUE);

  await createStorage().removeItem('diary');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('uses AsyncStorage directly on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createStorage()).toBe(AsyncStorage);
});
