import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getFirstImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}

/** Each method resolves to the {uri} of an image in the cache directory, or null if there is none. */
export const camera = {
  async takePhoto() {
    return getFirstImage(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async pickPhoto() {
    return getFirstImage(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  /** Returns the photo that was being taken when Android killed the app. */
  async recoverPhoto() {
    return getFirstImage(await ImagePicker.getPendingResultAsync());
  },
};
