/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Schedule']>} */
export function getSchedule(client, dayKey) {
  return client.get('/schedule', { params: { from: dayKey, to: dayKey } });
}

/** @returns {Promise<Schemas['ScheduledShift']>} */
export function getScheduledShift(client, shiftId) {
  return client.get(`/schedule/shifts/${shiftId}`);
}

/**
 * @param {{plannedStart: string, plannedEnd: string, shiftId?: string}} params
 * @returns {Promise<Schemas['Availability']>}
 */
export function getAvailability(client, params) {
  return client.get('/schedule/availability', { params });
}

/**
 * @param {Schemas['PlanCheckRequest']} body
 * @returns {Promise<Schemas['PlanCheck']>}
 */
export function checkPlan(client, body) {
  return client.post('/schedule/check', body);
}

/**
 * @param {Schemas['ShiftPlan']} plan
 * @returns {Promise<Schemas['ScheduledShift']>}
 */
export function createShift(client, shiftId, plan) {
  return client.post('/schedule/shifts', { id: shiftId, plan });
}

/**
 * @param {Schemas['ShiftPlan']} plan
 * @returns {Promise<Schemas['ScheduledShift']>}
 */
export function updateShift(client, shiftId, plan) {
  return client.put(`/schedule/shifts/${shiftId}`, plan);
}

/**
 * @param {Schemas['VehicleReplacement']} body
 * @returns {Promise<Schemas['ScheduledShift']>}
 */
export function replaceVehicle(client, shiftId, body) {
  return client.post(`/schedule/shifts/${shiftId}/swap`, body);
}

/** @returns {Promise<Schemas['ScheduledShift']>} */
export function cancelShift(client, shiftId) {
  return client.post(`/schedule/shifts/${shiftId}/cancel`);
}

/** @returns {Promise<Schemas['WeekCopy']>} */
export function previewWeekCopy(client, weekStart) {
  return client.get('/schedule/copy', { params: { weekStart } });
}

/** @returns {Promise<Schemas['WeekCopy']>} */
export function copyWeek(client, weekStart) {
  return client.post('/schedule/copy', { weekStart });
}
