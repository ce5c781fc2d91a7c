import * as Location from 'expo-location';
import { SECOND_MS } from '../utils/time';

const RETRY_DELAY_MS = 5 * SECOND_MS;
// Below this speed, in metres per second, the reported heading is noise.
const MIN_HEADING_SPEED = 2;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function toPosition({ coords: { latitude, longitude, accuracy, heading, speed } }) {
  // iOS reports an unknown heading as -1.
  const hasHeading = speed >= MIN_HEADING_SPEED && heading >= 0;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy ?? 0,
    heading: hasHeading ? heading : null,
  };
}

export const positionWatcher = {
  /** Calls listener about once a second while the app is in the foreground. Returns unsubscribe. */
  subscribe(listener) {
    let isActive = true;
    let subscription;
    let retryTimer;

    function reportLocation(location) {
      if (isActive) listener(toPosition(location));
    }

    // With location services off, iOS rejects a new watch and ends a running one with an error.
    function scheduleRetry() {
      clearTimeout(retryTimer);
      if (isActive) retryTimer = setTimeout(startWatching, RETRY_DELAY_MS);
    }

    async function startWatching() {
      subscription?.remove();
      subscription = null;
      try {
        subscription = await Location.watchPositionAsync(
          WATCH_OPTIONS,
          reportLocation,
          scheduleRetry,
        );
        if (!isActive) subscription.remove();
      } catch {
        scheduleRetry();
      }
    }

    startWatching();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
      subscription?.remove();
    };
  },
};
