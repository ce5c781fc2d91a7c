import AsyncStorage from '@react-native-async-storage/async-storage';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { location } from './location';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { toast } from './toast';

const doNothing = () => {};

/** Creates browser stand-ins for the adapters in src/device/. */
export function createPreviewDevice({ apiUrl }) {
  return {
    camera,
    DateTimePicker,
    documents,
    haptics: { tap: doNothing, success: doNothing, warning: doNothing },
    location,
    network: createNetwork(apiUrl),
    notifications,
    permissions,
    photoFiles,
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
