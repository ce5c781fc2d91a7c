import NetInfo from '@react-native-community/netinfo';
import { leaveAndReturn } from '../../dev/testing/appState';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const OPTIONS = { apiUrl: 'https://haulbook.example/', isRelease: true };

test('requires the address of the server', () => {
  expect(() => createNetwork({ ...OPTIONS, apiUrl: undefined })).toThrow('EXPO_PUBLIC_API_URL');
});

test('refuses plain HTTP in a release build', () => {
  expect(() => createNetwork({ ...OPTIONS, apiUrl: 'http://haulbook.example' })).toThrow('https');
});

test('removes a trailing slash from the address', () => {
  expect(createNetwork(OPTIONS).apiUrl).toBe('https://haulbook.example');
});

test('turns off the reachability request to a third party', () => {
  createNetwork(OPTIONS);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork(OPTIONS).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the link state again when the app returns to the foreground', async () => {
  jest.clearAllMocks();
  createNetwork(OPTIONS);

  await leaveAndReturn();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
