import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitPhotoSize, PHOTO_JPEG_QUALITY } from '../domain/photo';
import { encodeHex } from '../utils/bytes';

// Paths are relative because iOS moves the document directory when the app is updated.
function getFile(path) {
  return new File(Paths.document, path);
}

async function resizeImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size follows the EXIF orientation; the picker's reported size may not.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return new File(result.uri);
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

export const photoFiles = {
  /** Replaces the picker's image at uri with a resized file at path, and returns its SHA-256. */
  async save(uri, path) {
    const resizedFile = await resizeImage(uri);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await resizedFile.move(file);
    // The original is a cached copy of several megabytes, which the phone keeps until it is full.
    deleteIfExists(new File(uri));
    return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()));
  },

  /** Returns a data URI, or null if the file does not exist. */
  async readDataUri(path) {
    const file = getFile(path);
    return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
  },

  /** Returns a value for FormData.append, or null if the file does not exist. */
  async getUploadPart(path) {
    const file = getFile(path);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async remove(path) {
    deleteIfExists(getFile(path));
  },
};
