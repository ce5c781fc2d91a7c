/**
 * @typedef {'queued' | 'failed' | 'sent'} DeliveryStatus
 *
 * @typedef {object} OutboxItem
 * @property {string} id Equals payload.id; the server's idempotency key.
 * @property {string} table The /sync table that applies the payload.
 * @property {object} payload
 * @property {string | null} dependsOnId An item that must be applied first.
 * @property {{title: string, subtitle?: string, icon: string}} summary Shown in the list of unsent items.
 * @property {object | null} localData What the phone needs to show the record offline; never sent.
 * @property {{id: string, status: DeliveryStatus, errorCode: string | null}[]} photos
 * @property {DeliveryStatus} status
 * @property {string | null} errorCode
 * @property {number} attempts
 * @property {number} createdAt Epoch milliseconds.
 * @property {number} sequence Position in the order of writing.
 * @property {number | null} sentSequence Position in the order of acknowledgement.
 */

export function countPhotos(item, status) {
  return item.photos.filter((photo) => photo.status === status).length;
}

/** Returns whether the server holds the record and all of its photos. */
export function isDelivered(item) {
  return item.status === 'sent' && countPhotos(item, 'sent') === item.photos.length;
}

/** Returns whether the record or one of its photos was refused. */
export function hasFailure(item) {
  return item.status === 'failed' || countPhotos(item, 'failed') > 0;
}

/** Returns the ids of the queued items that wait, directly or not, on a failed item. */
export function findBlockedIds(items) {
  const stoppedIds = new Set();
  const blockedIds = new Set();
  for (const item of items) {
    const isBlocked = item.status === 'queued' && stoppedIds.has(item.dependsOnId);
    if (isBlocked) blockedIds.add(item.id);
    if (isBlocked || item.status === 'failed') stoppedIds.add(item.id);
  }
  return blockedIds;
}

export function listSendableItems(items) {
  const blockedIds = findBlockedIds(items);
  return items.filter((item) => item.status === 'queued' && !blockedIds.has(item.id));
}

/** A photo can be uploaded once the record that declares it is on the server. */
export function listSendablePhotos(items) {
  return items
    .filter((item) => item.status === 'sent')
    .flatMap((item) =>
      item.photos
        .filter((photo) => photo.status === 'queued')
        .map((photo) => ({ itemId: item.id, photoId: photo.id })),
    );
}

export function hasSendableWork(items) {
  return listSendableItems(items).length > 0 || listSendablePhotos(items).length > 0;
}

/** Returns the items that a read begun at lastSentSequence may not include. */
export function listItemsMissingFromRead(items, lastSentSequence) {
  return items.filter((item) => item.status !== 'sent' || item.sentSequence > lastSentSequence);
}
