import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { fitPhotoSize } from '../domain/photo';
import { photoFiles } from './photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// As on a phone, the native digest reads one typed array and writes into another.
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  digest(algorithm, output, data) {
    output.set(require('node:crypto').createHash(algorithm.replace('-', '')).update(data).digest());
  },
}));

const PATH = 'photos/mia/brakes.jpg';
const CAMERA_SIZE = { width: 3000, height: 4000 };
const JPEG_CONTENT = 'abc';
const JPEG_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

async function saveJpeg() {
  const file = new File(Paths.cache, 'resized.jpg');
  file.write(JPEG_CONTENT);
  return { uri: file.uri };
}

const manipulatorContext = {
  renderAsync: async () => ({ ...CAMERA_SIZE, saveAsync: saveJpeg, release: jest.fn() }),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

const savePhoto = () => photoFiles.save('file:///cache/camera.heic', PATH);

beforeEach(() => ImageManipulator.manipulate.mockReturnValue(manipulatorContext));

afterEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

test('returns the SHA-256 of the stored file', async () => {
  expect(await savePhoto()).toBe(JPEG_SHA256);
});

test('deletes the full-size original', async () => {
  const original = new File(Paths.cache, 'camera.heic');
  original.write('full size');

  await photoFiles.save(original.uri, PATH);

  expect(original.exists).toBe(false);
});

test('resizes from the rendered size', async () => {
  await savePhoto();

  expect(manipulatorContext.resize).toHaveBeenLastCalledWith(fitPhotoSize(CAMERA_SIZE));
});

test('reads a saved photo as a data URI', async () => {
  await savePhoto();

  expect(await photoFiles.readDataUri(PATH)).toBe(`data:image/jpeg;base64,${btoa(JPEG_CONTENT)}`);
});

test('describes a saved photo as a React Native form part', async () => {
  await savePhoto();

  expect(await photoFiles.getUploadPart(PATH)).toEqual({
    uri: new File(Paths.document, PATH).uri,
    name: 'brakes.jpg',
    type: 'image/jpeg',
  });
});

test('lists the saved photos of a directory', async () => {
  await savePhoto();

  expect(await photoFiles.listFileNames('photos/mia')).toEqual(['brakes.jpg']);
});

test('lists nothing for a missing directory', async () => {
  expect(await photoFiles.listFileNames('photos/mia')).toEqual([]);
});

test.each(['readDataUri', 'getUploadPart'])('%s returns null after removal', async (methodName) => {
  await savePhoto();

  await photoFiles.remove(PATH);

  expect(await photoFiles[methodName](PATH)).toBeNull();
});

test('ignores the removal of a missing photo', async () => {
  await expect(photoFiles.remove(PATH)).resolves.toBeUndefined();
});
