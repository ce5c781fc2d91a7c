import { fitPhotoSize, PHOTO_JPEG_QUALITY } from '../../src/domain/photo';
import { encodeHex, readBlobAsDataUri } from '../../src/utils/bytes';

// Cache Storage holds binary files across reloads, as the phone's document directory does.
const openCache = () => caches.open('photo-files');

async function resizeImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

async function readBlob(path) {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob() ?? null;
}

export const photoFiles = {
  async save(uri, path) {
    const blob = await resizeImage(uri);
    await (await openCache()).put(`/${path}`, new Response(blob));
    return encodeHex(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
  },

  async readDataUri(path) {
    const blob = await readBlob(path);
    return blob && readBlobAsDataUri(blob);
  },

  getUploadPart: readBlob,

  async listFileNames(directoryPath) {
    const requests = await (await openCache()).keys();
    return requests
      .map((request) => new URL(request.url).pathname)
      .filter((path) => path.startsWith(`/${directoryPath}/`))
      .map((path) => path.split('/').at(-1));
  },

  async remove(path) {
    await (await openCache()).delete(`/${path}`);
  },
};
