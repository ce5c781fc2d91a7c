import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
const PENDING_PHOTO_KEY = 'pending-photo-uri';

function getFirstImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}

/** Stores the native module's pending photo, so that recoverPhoto finds it after a reload. */
export async function storePendingPhoto() {
  const image = getFirstImage(await ImagePicker.getPendingResultAsync());
  if (image) await AsyncStorage.setItem(PENDING_PHOTO_KEY, image.uri);
}

async function launchPicker(launch) {
  // An older photo that was never recovered must not be taken for this one.
  await AsyncStorage.removeItem(PENDING_PHOTO_KEY);
  return getFirstImage(await launch(PICKER_OPTIONS));
}

/** Each method resolves to the {uri} of an image in the cache directory, or null if there is none. */
export const camera = {
  takePhoto: () => launchPicker(ImagePicker.launchCameraAsync),

  pickPhoto: () => launchPicker(ImagePicker.launchImageLibraryAsync),

  /** Returns the photo that was being taken when Android killed the app. */
  async recoverPhoto() {
    const storedUri = await AsyncStorage.getItem(PENDING_PHOTO_KEY);
    if (!storedUri) return getFirstImage(await ImagePicker.getPendingResultAsync());
    await AsyncStorage.removeItem(PENDING_PHOTO_KEY);
    return { uri: storedUri };
  },
};
