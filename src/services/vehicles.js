/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VehiclePage']>} */
export function listVehicles(client, params) {
  return client.get('/vehicles', { params });
}

/** @returns {Promise<Schemas['Vehicle']>} */
export function getVehicle(client, vehicleId) {
  return client.get(`/vehicles/${vehicleId}`);
}

/** @returns {Promise<Schemas['VehicleOverview']>} */
export function getVehicleOverview(client, vehicleId) {
  return client.get(`/vehicles/${vehicleId}/overview`);
}

/** @returns {Promise<Schemas['VehicleTimelinePage']>} */
export function listVehicleTimeline(client, { vehicleId, ...params }) {
  return client.get(`/vehicles/${vehicleId}/timeline`, { params });
}

/** @param {Schemas['VehicleCreate']} details */
export function registerVehicle(client, details) {
  return client.post('/vehicles', details);
}

/** @param {Schemas['VehicleUpdate']} details */
export function updateVehicle(client, vehicleId, details) {
  return client.put(`/vehicles/${vehicleId}`, details);
}

export function archiveVehicle(client, vehicleId) {
  return client.post(`/vehicles/${vehicleId}/archive`);
}

export function restoreVehicle(client, vehicleId) {
  return client.post(`/vehicles/${vehicleId}/restore`);
}

/** @param {Schemas['OdometerUpdate']} reading */
export function saveOdometer(client, vehicleId, reading) {
  return client.put(`/vehicles/${vehicleId}/odometer`, reading);
}

/** @param {Schemas['ServiceRecordCreate']} record */
export function addServiceRecord(client, record) {
  return client.post('/service-records', record);
}

/** @param {Schemas['ServiceDetails']} details */
export function correctServiceRecord(client, recordId, details) {
  return client.put(`/service-records/${recordId}`, details);
}

export function removeServiceRecord(client, recordId) {
  return client.delete(`/service-records/${recordId}`);
}
