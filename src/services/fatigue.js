/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FleetFatigue']>} */
export function getFleetFatigue(client) {
  return client.get('/fatigue/drivers');
}

/** @returns {Promise<Schemas['DriverFatigue']>} */
export function getDriverFatigue(client, driverId) {
  return client.get(`/fatigue/drivers/${driverId}`);
}

/** @returns {Promise<Schemas['BreachPage']>} */
export function listBreaches(client, params) {
  return client.get('/fatigue/breaches', { params });
}
