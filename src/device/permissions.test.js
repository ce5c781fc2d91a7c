import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { requestNotificationPermission } from './notifications';
import { permissions } from './permissions';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('./notifications', () => ({
  getNotificationPermission: jest.fn(),
  requestNotificationPermission: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the response %j to %s', async (response, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValueOnce(response);

  expect(await permissions.getStatus('camera')).toBe(expected);
});

test.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync],
  ['location', Location.requestForegroundPermissionsAsync],
  ['notifications', requestNotificationPermission],
])('requests %s from its own module', async (name, requestPermission) => {
  requestPermission.mockResolvedValueOnce({ granted: true, canAskAgain: true });

  expect(await permissions.request(name)).toBe('granted');
});

test('requests background location once foreground location is granted', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.requestBackgroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: true,
  });

  expect(await permissions.request('backgroundLocation')).toBe('askable');
});

test('reports background location as blocked when foreground location is', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });

  expect(await permissions.getStatus('backgroundLocation')).toBe('blocked');
});

describe.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'with precise location off (%j)',
  (details) => {
    test.each(['location', 'backgroundLocation'])('%s is approximate', async (name) => {
      Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, ...details });

      expect(await permissions.getStatus(name)).toBe('approximate');
    });
  },
);
