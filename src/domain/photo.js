export const MAX_PHOTO_COUNT = 10;
export const PHOTO_JPEG_QUALITY = 0.7;
const MAX_PHOTO_EDGE_PX = 1600;

/** Returns the size at which a photo is stored: scaled down to fit, never enlarged. */
export function fitPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function getPhotoDirectory(userId) {
  return `photos/${userId}`;
}

export function getPhotoPath(userId, photoId) {
  return `${getPhotoDirectory(userId)}/${photoId}.jpg`;
}
