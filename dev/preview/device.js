import AsyncStorage from '@react-native-async-storage/async-storage';
import { backgroundLocation } from './backgroundLocation';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { documents } from './documents';
import { fileSharing } from './fileSharing';
import { FleetMap } from './FleetMap';
import { geocoder } from './geocoder';
import { location } from './location';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { positionWatcher } from './positionWatcher';
import { speech } from './speech';
import { toast } from './toast';
import { wakeLock } from './wakeLock';

const doNothing = () => {};

/** Creates browser stand-ins for the adapters in src/device/. */
export function createPreviewDevice({ apiUrl }) {
  return {
    appearance: { setPreference: doNothing },
    backgroundLocation,
    camera,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    DateTimePicker,
    documentPicker,
    documents,
    FleetMap,
    geocoder,
    speech,
    wakeLock,
    positionWatcher,
    fileSharing,
    haptics: { tap: doNothing, success: doNothing, warning: doNothing },
    location,
    network: createNetwork(apiUrl),
    notifications,
    permissions,
    photoFiles,
    screenReader: { announce: doNothing, focus: doNothing },
    secureStore: {
      getItem: async (key) => localStorage.getItem(`keychain/${key}`),
      setItem: async (key, value) => localStorage.setItem(`keychain/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`keychain/${key}`),
    },
    splashScreen: { hide: doNothing },
    storage: AsyncStorage,
    telephone: { call: async (phoneNumber) => toast.show(`Calling ${phoneNumber}`) },
    toast,
  };
}
