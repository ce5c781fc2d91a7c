/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{driverId?: string, from?: string, to?: string}} [params]
 * @returns {Promise<Schemas['Diary']>}
 */
export function getDiary(client, params) {
  return client.get('/diary', { params });
}
