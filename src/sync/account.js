import { hasSendableWork, isDelivered } from '../domain/outboxItem';
import { getPhotoDirectory } from '../domain/photo';
import { createClient } from '../services/client';
import { syncItems } from '../services/sync';
import { AppError } from '../utils/errors';
import { createCredentials } from './credentials';
import { createLocalStore } from './localStore';
import { createLocalValues } from './localValues';
import { removeOrphanedPhotos } from './orphanedPhotos';
import { createOutbox } from './outbox';
import { storeVehicleStatuses } from './overviewResource';
import { createPingQueue } from './pingQueue';
import { createRetryLoop } from './retryLoop';
import { runSyncPass } from './syncPass';

/**
 * Loads everything that this phone holds for one user. Storage keys, tokens and the HTTP client
 * are all per user, so one user's records cannot be shown to, or sent as, another.
 *
 * @param {object} options
 * @param {() => Promise<void>} options.onOutboxEmpty Runs, with retries, once nothing is sendable.
 */
export async function openAccount({
  userId,
  device,
  clock,
  connection,
  publicClient,
  onUserRefreshed,
  onSignInEnded,
  onOutboxEmpty,
}) {
  const { network, photoFiles, secureStore, storage } = device;
  const localStore = createLocalStore(storage, `user/${userId}`);
  const localValues = createLocalValues(localStore, 'values/');
  const offlineCopies = createLocalValues(localStore, 'copies/');
  const outbox = createOutbox({ userId, localStore, photoFiles, clock });
  const credentials = createCredentials({
    userId,
    secureStore,
    publicClient,
    onUserRefreshed,
    onSignInEnded,
  });
  const client = createClient({ network, connection, credentials });

  const onVehicleStatuses = (statuses) => storeVehicleStatuses(offlineCopies, statuses);
  const pingQueue = createPingQueue({ localStore, client, clock, onVehicleStatuses });

  const pingLoop = createRetryLoop(async () => {
    await pingQueue.sendAll();
    return true;
  });

  const syncLoop = createRetryLoop(async () => {
    // Before any request, so that old history also makes room during weeks with no signal.
    await outbox.pruneDelivered().catch(console.warn);
    await runSyncPass({ userId, outbox, client, photoFiles, onVehicleStatuses });
    // After the records, so that a shift start precedes its pings. Not awaited, so no record waits.
    pingLoop.runNow();
    if (hasSendableWork(outbox.getState().items)) return false;
    await onOutboxEmpty();
    return true;
  });

  await Promise.all([outbox.load(), localValues.load(), pingQueue.load()]);
  // Copies can be fetched again, so an unreadable one must not lock the driver out of the outbox.
  await offlineCopies.load().catch(console.warn);
  await removeOrphanedPhotos({ userId, photoFiles, outbox, localValues }).catch(console.warn);

  return {
    userId,
    client,
    credentials,
    localStore,
    localValues,
    offlineCopies,
    outbox,
    pingLoop,
    pingQueue,
    syncLoop,

    pauseSending() {
      pingLoop.pause();
      syncLoop.pause();
    },

    resumeSending() {
      syncLoop.resume();
      pingLoop.resume();
    },

    /** Sends what is waiting, then tells the server, so that managers see a current sync time. */
    async checkIn() {
      await syncLoop.runNow();
      if (!hasSendableWork(outbox.getState().items)) await syncItems(client, []).catch(() => {});
    },

    /** Sends every record, photo and ping, and rejects if any remains only on this phone. */
    async sendAll() {
      await syncLoop.runNow();
      const unsentCount = outbox.getState().items.filter((item) => !isDelivered(item)).length;
      if (unsentCount > 0) {
        throw new AppError('unsent_items_remain', `the outbox has ${unsentCount} unsent items`);
      }
      await pingQueue.sendAll();
    },

    /** Removes the user's tokens, records, drafts, offline copies, pings, photos and shared files. */
    async erase() {
      await credentials.clear();
      await localStore.erase();
      const directory = getPhotoDirectory(userId);
      for (const fileName of await photoFiles.listFileNames(directory)) {
        await photoFiles.remove(`${directory}/${fileName}`);
      }
      await device.fileSharing.clearCache().catch(console.warn);
    },

    /** Stores a write durably, then starts sending it without waiting for the network. */
    async submit(write) {
      await outbox.add(write);
      syncLoop.runNow();
    },
  };
}
