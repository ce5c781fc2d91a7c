import { hasSendableWork } from '../domain/outboxItem';
import { createClient } from '../services/client';
import { syncItems } from '../services/sync';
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
    await runSyncPass({ userId, outbox, client, photoFiles, onVehicleStatuses });
    // After the records, so that a shift start precedes its pings. Not awaited, so no record waits.
    pingLoop.runNow();
    if (hasSendableWork(outbox.getState().items)) return false;
    await onOutboxEmpty();
    return true;
  });

  await Promise.all([outbox.load(), localValues.load(), offlineCopies.load(), pingQueue.load()]);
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

    /** Stores a write durably, then starts sending it without waiting for the network. */
    async submit(write) {
      await outbox.add(write);
      syncLoop.runNow();
    },
  };
}
