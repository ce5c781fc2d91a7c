import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppError } from '../utils/errors';

async function downloadToCache({ url, headers, fileName }) {
  try {
    const destination = new File(Paths.cache, fileName);
    return await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  } catch (cause) {
    // The library reports no signal, an HTTP error and a full disk with the same error code.
    throw new AppError('download_failed', `could not download ${url}`, { cause });
  }
}

export const fileSharing = {
  /** Downloads url to a file named fileName and opens the share sheet. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await downloadToCache({ url, headers, fileName });
    try {
      await shareAsync(file.uri, { mimeType });
    } catch (cause) {
      throw new AppError('share_failed', `could not share ${fileName}`, { cause });
    }
  },

  /** Deletes the cache directory's contents: shared PDFs, downloads and camera originals. */
  async clearCache() {
    Paths.cache.list().forEach((entry) => entry.delete());
  },
};
