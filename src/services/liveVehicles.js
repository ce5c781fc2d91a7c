/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LiveFleet']>} */
export function listLiveVehicles(client) {
  return client.get('/vehicles/live');
}
