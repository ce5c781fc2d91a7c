/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AuditPage']>} */
export function listAuditEntries(client, params) {
  return client.get('/audit/entries', { params });
}

/** @returns {Promise<Schemas['AuditActorList']>} */
export function listAuditActors(client) {
  return client.get('/audit/actors');
}
