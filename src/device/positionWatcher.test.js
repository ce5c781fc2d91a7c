import * as Location from 'expo-location';
import { positionWatcher } from './positionWatcher';

jest.mock('expo-location', () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

const COORDS = { latitude: -33.8, longitude: 150.85, accuracy: 8, heading: 90, speed: 20 };
const remove = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  remove.mockClear();
  Location.watchPositionAsync.mockReset().mockResolvedValue({ remove });
});

function receivePosition(overrides) {
  const listener = jest.fn();
  positionWatcher.subscribe(listener);
  const [, callback] = Location.watchPositionAsync.mock.lastCall;
  callback({ coords: { ...COORDS, ...overrides } });
  return listener.mock.lastCall[0];
}

test('reports the position, accuracy and heading', () => {
  expect(receivePosition()).toEqual({ lat: -33.8, lng: 150.85, accuracyM: 8, heading: 90 });
});

test.each([{ speed: 0 }, { heading: -1 }, { heading: null }])('has no heading for %o', (coords) => {
  expect(receivePosition(coords).heading).toBeNull();
});

test('removes the watch on unsubscribe', async () => {
  const unsubscribe = positionWatcher.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('removes a watch that starts after unsubscribe', async () => {
  positionWatcher.subscribe(jest.fn())();

  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

test('retries while location services are off', async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  positionWatcher.subscribe(jest.fn());

  await jest.advanceTimersByTimeAsync(5_000);

  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
});

test('replaces a watch that ends with an error', async () => {
  positionWatcher.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  const [, , reportError] = Location.watchPositionAsync.mock.lastCall;

  reportError('Location is unavailable');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(remove).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
});
