import { isDelivered } from '../domain/outboxItem';
import { getPhotoPath } from '../domain/photo';
import { countUtf8Bytes } from '../utils/bytes';
import { AppError } from '../utils/errors';
import { createStore } from '../utils/store';
import { DAY_MS } from '../utils/time';

const ITEM_KEY_PREFIX = 'outbox/';
const LAST_SENT_SEQUENCE_KEY = 'outbox-last-sent-sequence';
const DELIVERED_RETENTION_MS = 29 * DAY_MS;
// The server's limit of 2 MiB per request, less room for the fields around the payload.
const MAX_PAYLOAD_BYTES = 2_000_000;

/** A request with this payload would be refused whole, and would hold back every later item. */
function checkPayloadSize(payload) {
  const byteCount = countUtf8Bytes(JSON.stringify(payload));
  if (byteCount > MAX_PAYLOAD_BYTES) {
    const detail = `payload must be <= ${MAX_PAYLOAD_BYTES} bytes, got ${byteCount}`;
    throw new AppError('payload_too_large', detail);
  }
}

/**
 * Creates one user's durable queue of writes (see OutboxItem). Every change reaches storage before
 * the state that screens read. Delivered items stay as the phone's recent history until pruned.
 */
export function createOutbox({ userId, localStore, photoFiles, clock }) {
  const store = createStore({ items: [], lastSentSequence: 0 });
  let lastChange = Promise.resolve();

  const getItems = () => store.getState().items;
  const findItem = (itemId) => getItems().find((item) => item.id === itemId);
  const writeItem = (item) => localStore.write(ITEM_KEY_PREFIX + item.id, item);

  /** Wraps a change so that it starts only after the previous one, and so reads current items. */
  function serializeChange(change) {
    return (...args) => {
      const result = lastChange.then(() => change(...args));
      lastChange = result.catch(() => {});
      return result;
    };
  }

  async function replaceItems(changedItems, otherChanges) {
    await Promise.all(changedItems.map(writeItem));
    const changedItemsById = new Map(changedItems.map((item) => [item.id, item]));
    const items = getItems().map((item) => changedItemsById.get(item.id) ?? item);
    store.setState({ items, ...otherChanges });
  }

  async function removeItems(removedItems) {
    if (removedItems.length === 0) return;
    await Promise.all(removedItems.map((item) => localStore.remove(ITEM_KEY_PREFIX + item.id)));
    const removedIds = new Set(removedItems.map((item) => item.id));
    store.setState({ items: getItems().filter((item) => !removedIds.has(item.id)) });
  }

  async function load() {
    const entries = await localStore.readEntries(ITEM_KEY_PREFIX);
    store.setState({
      items: entries.map(([, item]) => item).sort((a, b) => a.sequence - b.sequence),
      lastSentSequence: (await localStore.read(LAST_SENT_SEQUENCE_KEY)) ?? 0,
    });
  }

  /** Stores a write. Adding an id again changes nothing, so a repeated submit is harmless. */
  async function add({
    table,
    payload,
    summary,
    localData = null,
    photoIds = [],
    dependsOnId = null,
  }) {
    if (findItem(payload.id)) return;
    checkPayloadSize(payload);
    const item = {
      id: payload.id,
      table,
      payload,
      dependsOnId,
      summary,
      localData,
      photos: photoIds.map((id) => ({ id, status: 'queued', errorCode: null })),
      status: 'queued',
      errorCode: null,
      attempts: 0,
      createdAt: clock.now(),
      sequence: (getItems().at(-1)?.sequence ?? 0) + 1,
      sentSequence: null,
    };
    await writeItem(item);
    store.setState({ items: [...getItems(), item] });
  }

  /** @param {{id: string, status: string, errorCode: string | null}[]} outcomes */
  async function recordOutcomes(outcomes) {
    let { lastSentSequence } = store.getState();
    if (outcomes.some(({ status }) => status === 'sent')) {
      lastSentSequence += 1;
      await localStore.write(LAST_SENT_SEQUENCE_KEY, lastSentSequence);
    }
    const changedItems = outcomes.map(({ id, status, errorCode }) => {
      const item = findItem(id);
      const sentSequence = status === 'sent' ? lastSentSequence : null;
      return { ...item, status, errorCode, sentSequence, attempts: item.attempts + 1 };
    });
    await replaceItems(changedItems, { lastSentSequence });
  }

  async function recordPhotoOutcome({ itemId, photoId, status, errorCode = null }) {
    const item = findItem(itemId);
    if (!item) return;
    const photos = item.photos.map((photo) =>
      photo.id === photoId ? { ...photo, status, errorCode } : photo,
    );
    await replaceItems([{ ...item, photos }]);
    if (status === 'sent') await photoFiles.remove(getPhotoPath(userId, photoId));
  }

  /** Queues the failed parts of an item again. */
  function retry(itemId) {
    const requeuePart = (part) =>
      part.status === 'failed' ? { ...part, status: 'queued', errorCode: null } : part;
    const item = findItem(itemId);
    return replaceItems([{ ...requeuePart(item), photos: item.photos.map(requeuePart) }]);
  }

  /** Removes a failed item. The items that waited on it are released for the server to judge. */
  async function discard(itemId) {
    const dependents = getItems().filter((item) => item.dependsOnId === itemId);
    await replaceItems(dependents.map((item) => ({ ...item, dependsOnId: null })));
    await removeItems([findItem(itemId)]);
  }

  function pruneDelivered(retentionMs = DELIVERED_RETENTION_MS) {
    const cutoff = clock.now() - retentionMs;
    return removeItems(getItems().filter((item) => isDelivered(item) && item.createdAt <= cutoff));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    load: serializeChange(load),
    add: serializeChange(add),
    recordOutcomes: serializeChange(recordOutcomes),
    recordPhotoOutcome: serializeChange(recordPhotoOutcome),
    retry: serializeChange(retry),
    discard: serializeChange(discard),
    pruneDelivered: serializeChange(pruneDelivered),
  };
}
