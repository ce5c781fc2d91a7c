/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Ping'][]} pings
 * @returns {Promise<Schemas['PingResponse']>}
 */
export function sendPings(client, pings) {
  return client.post('/pings', { pings });
}
