import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { getNotificationPermission, requestNotificationPermission } from './notifications';

/** @typedef {'granted' | 'askable' | 'blocked'} PermissionStatus */

/** Both platforms offer background location only after foreground location is granted. */
function requireForegroundLocation(callForegroundApi, callBackgroundApi) {
  return async () => {
    const foregroundResponse = await callForegroundApi();
    return foregroundResponse.granted ? callBackgroundApi() : foregroundResponse;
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
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: { get: getNotificationPermission, request: requestNotificationPermission },
};

/** @returns {PermissionStatus} */
function toStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const permissions = {
  getStatus: async (name) => toStatus(await PERMISSION_APIS[name].get()),
  request: async (name) => toStatus(await PERMISSION_APIS[name].request()),
  openSettings: () => Linking.openSettings(),
};
