import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { geocoder } from './geocoder';

jest.mock('expo-location');

const ADDRESS = '14 Finlay Rd, Goulburn';
const POSITION = { lat: -34.7689, lng: 149.703123 };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.geocodeAsync.mockResolvedValue([{ latitude: -34.7689, longitude: 149.7031234567 }]);
});

afterEach(() => jest.restoreAllMocks());

test('returns the first match to six decimal places', async () => {
  expect(await geocoder.findPosition(ADDRESS)).toEqual(POSITION);
});

test('returns null when nothing matches', async () => {
  Location.geocodeAsync.mockResolvedValue([]);

  expect(await geocoder.findPosition(ADDRESS)).toBeNull();
});

test('reports a failed lookup apart from no match', async () => {
  Location.geocodeAsync.mockRejectedValue(new Error('Could not find the Geocoder'));

  await expect(geocoder.findPosition(ADDRESS)).rejects.toMatchObject({
    code: 'geocoder_unavailable',
  });
});

test('reports the missing location permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(geocoder.findPosition(ADDRESS)).rejects.toMatchObject({
    code: 'geocoder_permission_missing',
  });
});

test('needs no permission on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await geocoder.findPosition(ADDRESS)).toEqual(POSITION);
});
