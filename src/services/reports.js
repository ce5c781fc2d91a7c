/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReportPage']>} */
export function listReports(client, params) {
  return client.get('/reports', { params });
}

/** @returns {Promise<Schemas['Report']>} */
export function getReport(client, reportId) {
  return client.get(`/reports/${reportId}`);
}

/**
 * @param {Schemas['ReportUpdate']} body
 * @returns {Promise<Schemas['Report']>}
 */
export function advanceReport(client, reportId, body) {
  return client.patch(`/reports/${reportId}`, body);
}
