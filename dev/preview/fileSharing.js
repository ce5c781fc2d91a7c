import { AppError } from '../../src/utils/errors';

async function downloadBlob(url, headers) {
  try {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    return await response.blob();
  } catch (cause) {
    throw new AppError('download_failed', `could not download ${url}`, { cause });
  }
}

export const fileSharing = {
  /** Saves the file as a browser download. */
  async shareDownload({ url, headers, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await downloadBlob(url, headers));
    link.download = fileName;
    link.click();
  },

  async clearCache() {},
};
