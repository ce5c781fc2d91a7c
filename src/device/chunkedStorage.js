// Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes there.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_KEY_PATTERN = /^(.+)#chunk-(\d+)$/;

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

/** Splits text between code points, because half a surrogate pair cannot be stored. */
function splitText(text) {
  const chunks = [];
  let start = 0;
  do {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}

/**
 * Wraps AsyncStorage so that a long value spans several rows. The first row keeps the value's own
 * key. storage.multiSet and storage.multiRemove must be atomic, as they are on Android.
 */
export function createChunkedStorage(storage) {
  const rowCountsByKey = new Map();
  let rowCountsLoad = null;

  function recordRowCount(key, rowCount) {
    rowCountsByKey.set(key, Math.max(rowCount, rowCountsByKey.get(key) ?? 1));
  }

  async function readRowCounts() {
    for (const rowKey of await storage.getAllKeys()) {
      const match = CHUNK_KEY_PATTERN.exec(rowKey);
      if (match) recordRowCount(match[1], Number(match[2]) + 1);
    }
  }

  function loadRowCounts() {
    rowCountsLoad ??= readRowCounts().catch((error) => {
      rowCountsLoad = null;
      throw error;
    });
    return rowCountsLoad;
  }

  function listRowKeys(key) {
    const length = rowCountsByKey.get(key) ?? 1;
    return Array.from({ length }, (_, index) => (index === 0 ? key : `${key}#chunk-${index}`));
  }

  async function multiGet(keys) {
    await loadRowCounts();
    const rows = new Map(await storage.multiGet(keys.flatMap(listRowKeys)));
    return keys.map((key) => {
      const chunks = listRowKeys(key).map((rowKey) => rows.get(rowKey));
      return [key, chunks[0] === null ? null : chunks.join('')];
    });
  }

  return {
    multiGet,

    async getItem(key) {
      const [[, value]] = await multiGet([key]);
      return value;
    },

    async getAllKeys() {
      const rowKeys = await storage.getAllKeys();
      return rowKeys.filter((rowKey) => !CHUNK_KEY_PATTERN.test(rowKey));
    },

    async setItem(key, value) {
      await loadRowCounts();
      const chunks = splitText(value);
      recordRowCount(key, chunks.length);
      // The spare rows of a longer previous value are emptied in the same transaction.
      await storage.multiSet(
        listRowKeys(key).map((rowKey, index) => [rowKey, chunks[index] ?? '']),
      );
    },

    async removeItem(key) {
      await loadRowCounts();
      await storage.multiRemove(listRowKeys(key));
    },
  };
}
