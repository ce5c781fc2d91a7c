import { appearance } from './appearance';
import { backgroundLocation } from './backgroundLocation';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { documents } from './documents';
import { haptics, toast } from './feedback';
import { fileSharing } from './fileSharing';
import { FleetMap } from './FleetMap';
import { geocoder } from './geocoder';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { positionWatcher } from './positionWatcher';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
import { speech } from './speech';
import { createSplashScreen } from './splashScreen';
import { createStorage } from './storage';
import { telephone } from './telephone';
import { wakeLock } from './wakeLock';

/** Creates the phone's adapters. The rest of the app reaches the device only through them. */
export function createDevice() {
  return {
    appearance,
    backgroundLocation,
    camera,
    clipboard,
    DateTimePicker,
    documentPicker,
    documents,
    FleetMap,
    geocoder,
    speech,
    wakeLock,
    positionWatcher,
    fileSharing,
    haptics,
    location,
    network: createNetwork({ apiUrl: process.env.EXPO_PUBLIC_API_URL, isRelease: !__DEV__ }),
    notifications: createNotifications(),
    permissions,
    photoFiles,
    screenReader,
    secureStore,
    splashScreen: createSplashScreen(),
    storage: createStorage(),
    telephone,
    toast,
  };
}
