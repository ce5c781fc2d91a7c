import { listSendableItems, listSendablePhotos } from '../domain/outboxItem';
import { getPhotoPath } from '../domain/photo';
import { syncItems } from '../services/sync';
import { uploadPhoto } from '../services/uploads';
import { isRetryableStatus } from '../utils/errors';

const MAX_BATCH_ITEM_COUNT = 200;
// Far below the server's 2 MB, so that a batch gets through on a weak signal.
const MAX_BATCH_CHARACTER_COUNT = 200_000;
const DEPENDENCY_FAILED_STATUS = 424;
const PHOTO_REFUSAL_CODES = [
  'not_found',
  'payload_too_large',
  'photo_hash_mismatch',
  'photo_invalid',
  'validation_failed',
];

function takeBatch(items) {
  const batch = [];
  let characterCount = 0;
  for (const item of items.slice(0, MAX_BATCH_ITEM_COUNT)) {
    characterCount += JSON.stringify(item.payload).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    batch.push(item);
  }
  return batch;
}

function toOutcome({ id, status, code }) {
  if (status === 200) return { id, status: 'sent', errorCode: null };
  const isTemporary = status === DEPENDENCY_FAILED_STATUS || isRetryableStatus(status);
  return { id, status: isTemporary ? 'queued' : 'failed', errorCode: code };
}

/**
 * Tries each sendable record and photo once, records first. Rejects when a whole request fails,
 * which leaves its items queued.
 */
export async function runSyncPass({ userId, outbox, client, photoFiles, onVehicleStatuses }) {
  const attemptedIds = new Set();

  async function sendBatch(batch) {
    batch.forEach((item) => attemptedIds.add(item.id));
    const { results, vehicles } = await syncItems(client, batch);
    await outbox.recordOutcomes(results.map(toOutcome));
    await onVehicleStatuses(vehicles);
  }

  async function sendPhoto({ itemId, photoId }) {
    attemptedIds.add(photoId);
    const recordOutcome = (status, errorCode) =>
      outbox.recordPhotoOutcome({ itemId, photoId, status, errorCode });

    const filePart = await photoFiles.getUploadPart(getPhotoPath(userId, photoId));
    if (!filePart) return recordOutcome('failed', 'photo_file_missing');
    try {
      await uploadPhoto(client, { photoId, filePart });
    } catch (error) {
      if (PHOTO_REFUSAL_CODES.includes(error.code)) return recordOutcome('failed', error.code);
      // A server error on one photo must not hold back the others.
      if (error.code === 'internal_error') return recordOutcome('queued', error.code);
      throw error;
    }
    return recordOutcome('sent', null);
  }

  // The queue is read again after every request, so a new record overtakes a backlog of photos.
  for (;;) {
    const { items } = outbox.getState();
    const batch = takeBatch(listSendableItems(items).filter((item) => !attemptedIds.has(item.id)));
    const photo = listSendablePhotos(items).find(({ photoId }) => !attemptedIds.has(photoId));
    if (batch.length > 0) await sendBatch(batch);
    else if (photo) await sendPhoto(photo);
    else return;
  }
}
