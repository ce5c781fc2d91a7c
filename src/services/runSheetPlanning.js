/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['StopCreate']} body
 * @returns {Promise<Schemas['RunSheet']>}
 */
export function addStop(client, shiftId, body) {
  return client.post(`/runsheets/${shiftId}/stops`, body);
}

/**
 * @param {Schemas['StopInput']} body
 * @returns {Promise<Schemas['RunSheet']>}
 */
export function updateStop(client, stopId, body) {
  return client.put(`/stops/${stopId}`, body);
}

/** @returns {Promise<Schemas['RunSheet']>} */
export function removeStop(client, stopId) {
  return client.delete(`/stops/${stopId}`);
}

/** @returns {Promise<Schemas['RunSheet']>} */
export function reorderStops(client, shiftId, stopIds) {
  return client.put(`/runsheets/${shiftId}/order`, { stopIds });
}

/** @returns {Promise<Schemas['RunSheet']>} */
export function savePlannedKm(client, shiftId, plannedKm) {
  return client.put(`/runsheets/${shiftId}/distance`, { plannedKm, source: 'manager' });
}

/**
 * Stores the length of the truck route through the stops as the run-sheet's plannedKm.
 *
 * @returns {Promise<Schemas['RunSheet']>}
 */
export function calculatePlannedKm(client, shiftId) {
  return client.post(`/runsheets/${shiftId}/route`);
}
