/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverOverview']>} */
export function getDriverOverview(client) {
  return client.get('/driver/overview');
}
