/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SitePage']>} */
export function listSites(client, params) {
  return client.get('/sites', { params });
}

export function deleteSite(client, siteId) {
  return client.delete(`/sites/${siteId}`);
}
