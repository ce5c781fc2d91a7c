/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VehiclePage']>} */
export function listVehicles(client, params) {
  return client.get('/vehicles', { params });
}

/** @returns {Promise<Schemas['Vehicle']>} */
export function getVehicle(client, vehicleId) {
  return client.get(`/vehicles/${vehicleId}`);
}
