import * as ImagePicker from 'expo-image-picker';
import { camera, storePendingPhoto } from './camera';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image-picker');

const URI = 'file:///cache/photo.jpg';

describe.each([
  ['takePhoto', ImagePicker.launchCameraAsync],
  ['pickPhoto', ImagePicker.launchImageLibraryAsync],
  ['recoverPhoto', ImagePicker.getPendingResultAsync],
])('%s', (methodName, pickerFunction) => {
  test('returns the image', async () => {
    pickerFunction.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });

    expect(await camera[methodName]()).toEqual({ uri: URI });
  });

  test('returns null when the user cancels', async () => {
    pickerFunction.mockResolvedValue({ canceled: true, assets: null });

    expect(await camera[methodName]()).toBeNull();
  });
});

test.each([null, { code: 'ERR_FAILED_TO_READ', message: 'Unreadable' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.recoverPhoto()).toBeNull();
  },
);

describe('a photo stored before a reload', () => {
  beforeEach(async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: URI }] });
    await storePendingPhoto();
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  });

  test('is recovered once', async () => {
    expect(await camera.recoverPhoto()).toEqual({ uri: URI });
    expect(await camera.recoverPhoto()).toBeNull();
  });

  test('is removed when the camera opens again', async () => {
    await camera.takePhoto();

    expect(await camera.recoverPhoto()).toBeNull();
  });
});
