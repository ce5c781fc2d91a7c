import { File } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { createChunkedStorage } from '../../src/device/chunkedStorage.js';

/** An AsyncStorage that appends one line per transaction, so that it survives SIGKILL. */
function openJournalStorage(journalPath) {
  const values = new Map();
  const applyRows = (rows) =>
    rows.forEach(([key, value]) => (value === null ? values.delete(key) : values.set(key, value)));

  const journal = fs.openSync(journalPath, 'a+');
  const content = fs.readFileSync(journal);
  // A line that a kill cut short is a transaction that never committed.
  const committedLength = content.lastIndexOf('\n') + 1;
  fs.ftruncateSync(journal, committedLength);
  const lines = content.toString('utf8', 0, committedLength).split('\n').slice(0, -1);
  lines.forEach((line) => applyRows(JSON.parse(line)));

  async function multiSet(rows) {
    fs.appendFileSync(journal, `${JSON.stringify(rows)}\n`);
    applyRows(rows);
  }

  return createChunkedStorage({
    multiSet,
    multiRemove: (keys) => multiSet(keys.map((key) => [key, null])),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    getAllKeys: async () => [...values.keys()],
  });
}

function createPhotoFiles(directory) {
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  return {
    async save(content, photoPath) {
      fs.mkdirSync(path.dirname(resolvePath(photoPath)), { recursive: true });
      fs.writeFileSync(resolvePath(photoPath), content);
    },

    async getUploadPart(photoPath) {
      if (!fs.existsSync(resolvePath(photoPath))) return null;
      const content = fs.readFileSync(resolvePath(photoPath));
      return new File([content], path.basename(photoPath), { type: 'image/jpeg' });
    },

    listFileNames: async (directoryPath) =>
      fs.existsSync(resolvePath(directoryPath)) ? fs.readdirSync(resolvePath(directoryPath)) : [],

    remove: async (photoPath) => fs.rmSync(resolvePath(photoPath), { force: true }),
  };
}

/** Creates the adapters that the runtime uses, with all of their state under directory. */
export function createFileDevice({ directory, apiUrl }) {
  return {
    backgroundLocation: { start() {}, stop() {} },
    network: { apiUrl, httpAdapter: 'http', subscribe: () => () => {} },
    permissions: { getStatus: async () => 'granted' },
    photoFiles: createPhotoFiles(directory),
    secureStore: openJournalStorage(path.join(directory, 'keychain.jsonl')),
    storage: openJournalStorage(path.join(directory, 'storage.jsonl')),
  };
}
