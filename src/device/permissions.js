import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { getNotificationPermission, requestNotificationPermission } from './notifications';

/** @typedef {'granted' | 'askable' | 'blocked'} PermissionStatus */

const PERMISSION_APIS = {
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
