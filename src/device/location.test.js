import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: -33.8, longitude: 150.85, accuracy: 8 }, timestamp: 0 };

describe.each([
  ['getRecentPosition', Location.getLastKnownPositionAsync],
  ['getCurrentPosition', Location.getCurrentPositionAsync],
])('%s', (methodName, locationFunction) => {
  test('returns the coordinates', async () => {
    locationFunction.mockResolvedValue(POSITION);

    expect(await location[methodName]()).toEqual({ lat: -33.8, lng: 150.85 });
  });

  test('returns null for an approximate fix', async () => {
    locationFunction.mockResolvedValue({ coords: { ...POSITION.coords, accuracy: 2000 } });

    expect(await location[methodName]()).toBeNull();
  });

  test('returns null without permission', async () => {
    locationFunction.mockRejectedValue(new Error('Not authorized'));

    expect(await location[methodName]()).toBeNull();
  });
});

test('returns null when no cached fix is recent and accurate', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getRecentPosition()).toBeNull();
});

test('never opens Android’s location settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  await location.getCurrentPosition();

  const [options] = Location.getCurrentPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});
