import { getPhotoDirectory } from '../domain/photo';

/** Deletes the photo files that no draft and no unsent record refers to, such as removed retakes. */
export async function removeOrphanedPhotos({ userId, photoFiles, outbox, localValues }) {
  const unsentPhotos = outbox
    .getState()
    .items.flatMap((item) => item.photos.filter((photo) => photo.status !== 'sent'));
  // Each kind of draft has its own shape, so its photo ids are found by text search.
  const references = JSON.stringify([unsentPhotos, localValues.getState()]);

  const directory = getPhotoDirectory(userId);
  for (const fileName of await photoFiles.listFileNames(directory)) {
    const [photoId] = fileName.split('.');
    if (!references.includes(photoId)) await photoFiles.remove(`${directory}/${fileName}`);
  }
}
