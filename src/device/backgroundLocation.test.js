import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { backgroundLocation } from './backgroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const COORDS = { latitude: -33.8, longitude: 150.8, speed: 25, heading: 90.4, accuracy: 7.6 };

async function runTask(body) {
  const onFix = jest.fn();
  backgroundLocation.defineTask(onFix);
  const [, executor] = TaskManager.defineTask.mock.lastCall;
  await executor(body);
  return onFix.mock.calls.map(([fix]) => fix);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

test('converts a location to a fix in km/h', async () => {
  const fixes = await runTask({ data: { locations: [{ timestamp: 1000.2, coords: COORDS }] } });

  expect(fixes).toEqual([
    { timestamp: 1000, lat: -33.8, lng: 150.8, speedKmh: 90, headingDeg: 90, accuracyM: 8 },
  ]);
});

test('converts unknown measurements to null', async () => {
  const coords = { ...COORDS, speed: -1, heading: -1, accuracy: null };

  const fixes = await runTask({ data: { locations: [{ timestamp: 0, coords }] } });

  expect(fixes).toMatchObject([{ speedKmh: null, headingDeg: null, accuracyM: null }]);
});

test('reports no fix for a task error', async () => {
  expect(await runTask({ data: null, error: { message: 'denied' } })).toEqual([]);
});

test('starts a foreground service that does not pause while parked', async () => {
  await backgroundLocation.start();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'On shift' },
  });
});

test('leaves running updates alone in the background', async () => {
  AppState.currentState = 'background';

  await backgroundLocation.start();

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('start rejects while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(backgroundLocation.start()).rejects.toMatchObject({ code: 'location_services_off' });
});

test.each([
  [true, 1],
  [false, 0],
])('when hasStarted is %s, stop unregisters the task %i times', async (hasStarted, expected) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await backgroundLocation.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expected);
});
