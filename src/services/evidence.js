/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EvidenceExportPage']>} */
export function listEvidenceExports(client, params) {
  return client.get('/evidence-exports', { params });
}

/**
 * @param {Schemas['EvidenceExportCreate']} range
 * @returns {Promise<Schemas['EvidenceExport']>}
 */
export function requestEvidenceExport(client, { from, to }) {
  return client.post('/evidence-exports', { from, to });
}

export function getEvidenceDownload({ id, fileName }) {
  return { path: `/evidence-exports/${id}/file`, fileName, mimeType: 'application/zip' };
}
