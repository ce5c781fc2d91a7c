import { listItemsMissingFromRead } from '../domain/outboxItem';

/**
 * Server data that a driver needs with no signal.
 *
 * @typedef {object} OfflineResource
 * @property {string} name The storage name, query key and server event resource.
 * @property {(client: object) => Promise<object>} fetchData
 * @property {(data: object, items: object[]) => object} applyItems Pure. It may be given an item
 *   that data already includes, and is given failed items too.
 */

/** Fetches a resource, stores the copy and returns when it was fetched, by the phone's clock. */
export async function fetchOfflineResource(account, resource, signal) {
  const { lastSentSequence } = account.outbox.getState();
  const serverData = await resource.fetchData(account.client);
  const fetchedAt = Date.now();
  // A superseded read is older than the stored copy, and one after sign-out must not be stored.
  if (!signal?.aborted) {
    const copy = { serverData, lastSentSequence, fetchedAt };
    await account.offlineCopies.set(resource.name, copy).catch(console.warn);
  }
  return fetchedAt;
}

export function mergeOutboxItems({ resource, copy, items }) {
  if (!copy) return undefined;
  const missingItems = listItemsMissingFromRead(items, copy.lastSentSequence);
  return resource.applyItems(copy.serverData, missingItems);
}

/** Returns what screens show for a resource now, for handlers and background tasks. */
export function readOfflineResource(account, resource) {
  const copy = account.offlineCopies.getState()[resource.name];
  return mergeOutboxItems({ resource, copy, items: account.outbox.getState().items });
}
