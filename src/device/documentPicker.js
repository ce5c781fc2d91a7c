import { getDocumentAsync } from 'expo-document-picker';
import { AppError } from '../utils/errors';

// Android providers label a CSV file as text/csv, text/comma-separated-values, application/csv,
// application/vnd.ms-excel or application/octet-stream, so any filter would disable some of them.
// The server names the cause when a file is not CSV.
const ANY_MIME_TYPE = '*/*';

async function openPicker() {
  try {
    return await getDocumentAsync({ type: ANY_MIME_TYPE, copyToCacheDirectory: true });
  } catch (cause) {
    throw new AppError('document_unreadable', 'getDocumentAsync failed', { cause });
  }
}

export const documentPicker = {
  /** Returns { name, byteCount, filePart }, or null if cancelled. filePart is for FormData. */
  async pickCsvFile() {
    const result = await openPicker();
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    return { name, byteCount: size ?? null, filePart: { uri, name, type: 'text/csv' } };
  },
};
