import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { AppError } from '../utils/errors';
import { SECOND_MS } from '../utils/time';

/**
 * @typedef {object} Fix
 * @property {number} timestamp Epoch milliseconds by the phone's clock.
 * @property {number} lat
 * @property {number} lng
 * @property {number | null} speedKmh
 * @property {number | null} headingDeg
 * @property {number | null} accuracyM
 */

const TASK_NAME = 'shift-tracking';
const KMH_PER_METRE_PER_SECOND = 3.6;
// Well below the ping interval, so that a location that comes early does not cost a whole ping.
const ANDROID_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

// iOS reports an unknown speed, heading or accuracy as a negative number.
function roundMeasurement(value, factor = 1) {
  return typeof value === 'number' && value >= 0 ? Math.round(value * factor) : null;
}

/** @returns {Fix} */
function toFix({ timestamp, coords }) {
  return {
    timestamp: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: roundMeasurement(coords.speed, KMH_PER_METRE_PER_SECOND),
    headingDeg: roundMeasurement(coords.heading),
    accuracyM: roundMeasurement(coords.accuracy),
  };
}

function startUpdates() {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: ANDROID_UPDATE_INTERVAL_MS,
    // A parked truck keeps pinging, or it would show as stale.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'On shift',
      notificationBody: 'Your office can see where the truck is until you end your shift.',
    },
  });
}

export const backgroundLocation = {
  /**
   * Call it at module scope of the entry file: the phone runs the task without mounting React.
   *
   * @param {(fix: Fix) => Promise<void>} onFix
   */
  defineTask(onFix) {
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      if (error) return;
      // Not in sequence: a slow request for one fix must not keep the next from being stored.
      await Promise.all(data.locations.map((location) => onFix(toFix(location))));
    });
  },

  /** Rejects when no location can arrive, as when location services are off. */
  async start() {
    // Android starts the foreground service only in the foreground. Starting again revives it.
    const isRunningInBackground =
      AppState.currentState !== 'active' &&
      (await Location.hasStartedLocationUpdatesAsync(TASK_NAME));
    if (!isRunningInBackground) await startUpdates();
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new AppError('location_services_off', 'location services are disabled');
    }
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
