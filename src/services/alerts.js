/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AlertPage']>} */
export function listAlerts(client, params) {
  return client.get('/alerts', { params });
}

/** @returns {Promise<Schemas['AlertCounts']>} */
export function getAlertCounts(client) {
  return client.get('/alerts/counts');
}

/**
 * @param {Schemas['AlertUpdate']['status']} status
 * @returns {Promise<Schemas['Alert']>}
 */
export function setAlertStatus(client, alertId, status) {
  return client.patch(`/alerts/${alertId}`, { status });
}

/** @returns {Promise<Schemas['RejectedItem']>} */
export function getRejectedItem(client, rejectedItemId) {
  return client.get(`/rejected-items/${rejectedItemId}`);
}
