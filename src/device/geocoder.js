import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { AppError } from '../utils/errors';

const roundDegrees = (degrees) => Number(degrees.toFixed(6));

// expo-location refuses to geocode on Android without the foreground permission. iOS needs none.
async function isPermitted() {
  return Platform.OS !== 'android' || (await Location.getForegroundPermissionsAsync()).granted;
}

export const geocoder = {
  /**
   * Needs a signal, and never shows a permission prompt.
   *
   * @returns {Promise<{lat: number, lng: number} | null>} null when nothing matches address.
   * @throws {AppError} geocoder_permission_missing or geocoder_unavailable.
   */
  async findPosition(address) {
    if (!(await isPermitted())) {
      throw new AppError('geocoder_permission_missing', 'Foreground location is not granted');
    }
    const [match] = await Location.geocodeAsync(address).catch((cause) => {
      throw new AppError('geocoder_unavailable', `geocodeAsync failed for "${address}"`, { cause });
    });
    return match ? { lat: roundDegrees(match.latitude), lng: roundDegrees(match.longitude) } : null;
  },
};
