/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ShiftDetail']>} */
export function getShift(client, shiftId) {
  return client.get(`/shifts/${shiftId}`);
}

/**
 * @param {Schemas['ManagerShiftClose']} body
 * @returns {Promise<Schemas['ShiftDetail']>}
 */
export function closeShiftAsManager(client, shiftId, body) {
  return client.post(`/shifts/${shiftId}/close`, body);
}
