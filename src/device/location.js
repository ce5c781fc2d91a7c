import * as Location from 'expo-location';
import { MINUTE_MS } from '../utils/time';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const MAX_POSITION_ERROR_M = 200;

function toCoordinates(position) {
  if (!position || position.coords.accuracy > MAX_POSITION_ERROR_M) return null;
  return { lat: position.coords.latitude, lng: position.coords.longitude };
}

/** Both methods resolve to null without permission, location services or an accurate fix. */
export const location = {
  /** Returns the phone's cached fix at once, if it is recent and accurate. */
  getRecentPosition() {
    return Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: MAX_POSITION_ERROR_M,
    }).then(toCoordinates, () => null);
  },

  /** Waits for a new fix, which can take many seconds. */
  getCurrentPosition() {
    return Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(toCoordinates, () => null);
  },
};
