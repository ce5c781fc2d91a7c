import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { getExactAlarmPermission, requestExactAlarmPermission } from './exactAlarms';
import { getNotificationPermission, requestNotificationPermission } from './notifications';

/**
 * approximate means that location is allowed with precise location off, which is kilometres out.
 *
 * @typedef {'granted' | 'approximate' | 'askable' | 'blocked'} PermissionStatus
 */

/** @returns {PermissionStatus} */
function toStatus({ granted, canAskAgain, android, ios }) {
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** Both platforms offer background location only after foreground location is granted. */
function requireForegroundLocation(callForegroundApi, callBackgroundApi) {
  return async () => {
    const foregroundResponse = await callForegroundApi();
    return toStatus(foregroundResponse) === 'granted' ? callBackgroundApi() : foregroundResponse;
  };
}

const PERMISSION_APIS = {
  backgroundLocation: {
    get: requireForegroundLocation(
      Location.getForegroundPermissionsAsync,
      Location.getBackgroundPermissionsAsync,
    ),
    request: requireForegroundLocation(
      Location.requestForegroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
  },
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  exactAlarms: { get: getExactAlarmPermission, request: requestExactAlarmPermission },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: { get: getNotificationPermission, request: requestNotificationPermission },
};

export const permissions = {
  getStatus: async (name) => toStatus(await PERMISSION_APIS[name].get()),
  request: async (name) => toStatus(await PERMISSION_APIS[name].request()),
  openSettings: () => Linking.openSettings(),
};
