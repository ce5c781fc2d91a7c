import { readBlobAsDataUri } from '../utils/bytes';
import { MINUTE_MS } from '../utils/time';

/** @typedef {import('./schema').components['schemas']} Schemas */

const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** @returns {Promise<Schemas['Photo']>} */
export function uploadPhoto(client, { photoId, filePart }) {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', filePart);
  return client.post('/uploads', form, { timeout: TRANSFER_TIMEOUT_MS });
}

/**
 * Downloads a photo as a data URI, which an Image and a PDF can both show without a token.
 *
 * @param {{photoId: string, size: 'thumbnail' | 'full'}} options
 */
export async function downloadPhoto(client, { photoId, size }) {
  const blob = await client.get(`/uploads/${photoId}`, {
    params: { size },
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return readBlobAsDataUri(blob);
}
