/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverPage']>} */
export function listDrivers(client, params) {
  return client.get('/drivers', { params });
}

/** @returns {Promise<Schemas['DriverProfile']>} */
export function getDriver(client, driverId) {
  return client.get(`/drivers/${driverId}`);
}

/** @returns {Promise<Schemas['DriverShifts']>} */
export function getDriverShifts(client, driverId) {
  return client.get(`/drivers/${driverId}/shifts`);
}
