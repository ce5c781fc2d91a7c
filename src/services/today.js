/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Today']>} */
export function getToday(client) {
  return client.get('/today');
}

/** @returns {Promise<import('./schema').components['schemas']['TodayDeliveries']>} */
export function getTodayDeliveries(client) {
  return client.get('/today/deliveries');
}
