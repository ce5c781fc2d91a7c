import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { secureStore } from './secureStore';

// Only the native module is replaced, so the library still validates keys and values.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

const KEY = 'refreshToken.3f2b-41';
const EXPECTED_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

test('stores a value that stays readable while the phone is locked', async () => {
  await secureStore.setItem(KEY, 'token');

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('token', KEY, EXPECTED_OPTIONS);
});

test('reads a stored value', async () => {
  ExpoSecureStore.getValueWithKeyAsync.mockResolvedValue('token');

  expect(await secureStore.getItem(KEY)).toBe('token');
});

test('rejects on a keychain error instead of reporting no value', async () => {
  ExpoSecureStore.getValueWithKeyAsync.mockRejectedValue(new Error('Keychain locked'));

  await expect(secureStore.getItem(KEY)).rejects.toThrow('Keychain locked');
});

test('removes a value', async () => {
  await secureStore.removeItem(KEY);

  expect(ExpoSecureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith(KEY, EXPECTED_OPTIONS);
});
