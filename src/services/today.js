/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Today']>} */
export function getToday(client) {
  return client.get('/today');
}
