// The app without its screens, in a process that the test can kill. It runs the parent's commands.
import { getPhotoPath } from '../../src/domain/photo.js';
import { getDiary } from '../../src/services/diary.js';
import { getRunSheet } from '../../src/services/runSheets.js';
import { DIARY_RESOURCE } from '../../src/sync/diaryResource.js';
import { fetchOfflineResource } from '../../src/sync/offlineResource.js';
import { OVERVIEW_RESOURCE } from '../../src/sync/overviewResource.js';
import { RUN_SHEET_RESOURCE } from '../../src/sync/runSheetResource.js';
import { createRuntime } from '../../src/sync/runtime.js';
import { createFileDevice } from './fileDevice.mjs';

const [directory, apiUrl] = process.argv.slice(2);
const device = createFileDevice({ directory, apiUrl });
const runtime = createRuntime(device);
const getAccount = () => runtime.getState().account;

async function storeCopy(resource, fetchData = resource.fetchData) {
  await fetchOfflineResource(getAccount(), { ...resource, fetchData });
  return getAccount().offlineCopies.getState()[resource.name].serverData;
}

const commands = {
  signIn: runtime.signIn,

  storeOverview: () => storeCopy(OVERVIEW_RESOURCE),

  storeDiary: (range) => storeCopy(DIARY_RESOURCE, (client) => getDiary(client, range)),

  storeRunSheets: (shiftIds) =>
    storeCopy(RUN_SHEET_RESOURCE, (client) =>
      Promise.all(shiftIds.map((shiftId) => getRunSheet(client, shiftId))),
    ),

  /** Stops the phone's clock at epochMs until the process restarts. */
  setTime(epochMs) {
    Date.now = () => epochMs;
  },

  async submit({ write, photos }) {
    const account = getAccount();
    // A command is repeated when the process is killed before it replies.
    if (account.outbox.getState().items.some(({ id }) => id === write.payload.id)) return;
    for (const { id, content } of photos) {
      await device.photoFiles.save(content, getPhotoPath(account.userId, id));
    }
    await account.submit(write);
  },

  async addPings(pings) {
    for (const ping of pings) await getAccount().pingQueue.add(ping);
  },

  /** Skips the backoff, as reconnecting does, and returns what is left afterwards. */
  async syncNow() {
    const { outbox, pingLoop, localStore } = getAccount();
    await runtime.syncNow();
    await pingLoop.runNow();
    const parts = outbox.getState().items.flatMap((item) => [item, ...item.photos]);
    return {
      queuedCount: parts.filter(({ status }) => status === 'queued').length,
      pingBatchCount: (await localStore.readEntries('pings/')).length,
      errorCodes: parts.filter(({ status }) => status === 'failed').map((part) => part.errorCode),
    };
  },
};

await runtime.start();
process.on('message', async ({ name, argument }) => {
  process.send({ result: await commands[name](argument) });
});
process.on('disconnect', () => process.exit());
process.send({ result: 'started' });
