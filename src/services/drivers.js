/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverPage']>} */
export function listDrivers(client, params) {
  return client.get('/drivers', { params });
}
