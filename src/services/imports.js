import { AppError } from '../utils/errors';
import { MINUTE_MS } from '../utils/time';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 5 * MINUTE_MS;

async function postFile(client, path, { byteCount, filePart }) {
  if (byteCount > MAX_FILE_BYTES) {
    const detail = `byteCount must be <= ${MAX_FILE_BYTES}, got ${byteCount}`;
    throw new AppError('import_file_too_large', detail);
  }
  const form = new FormData();
  form.append('file', filePart);
  return client.post(path, form, { timeout: IMPORT_TIMEOUT_MS });
}

/** @returns {Promise<Schemas['ImportReport']>} */
export function previewImport(client, kind, file) {
  return postFile(client, `/imports/${kind}/preview`, file);
}

/** @returns {Promise<Schemas['ImportReport']>} */
export function commitImport(client, kind, file) {
  return postFile(client, `/imports/${kind}`, file);
}

export function getTemplateDownload(kind) {
  return {
    path: `/imports/${kind}/template`,
    fileName: `haulbook-${kind}.csv`,
    mimeType: 'text/csv',
  };
}
