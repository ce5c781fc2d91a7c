import { useOutboxItems } from '../../../hooks/useOutbox';

/** Marks the photos that this phone has uploaded, because it then deletes its own files. */
export function useRecordPhotos(photos = []) {
  const queuedPhotos = useOutboxItems().flatMap((item) => item.photos);
  const isSent = (photo) =>
    queuedPhotos.some(({ id, status }) => id === photo.id && status === 'sent');
  return photos.map((photo) => (isSent(photo) ? { ...photo, isUploaded: true } : photo));
}
