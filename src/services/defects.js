/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DefectPage']>} */
export function listDefects(client, params) {
  return client.get('/defects', { params });
}

/** @returns {Promise<Schemas['Defect']>} */
export function getDefect(client, defectId) {
  return client.get(`/defects/${defectId}`);
}

/** @returns {Promise<Schemas['DefectReportOptions']>} */
export function getDefectReportOptions(client, vehicleId) {
  return client.get(`/vehicles/${vehicleId}/defect-report-options`);
}

/**
 * @param {'repair' | 'no-repair-needed' | 'deferral'} decision
 * @param {Schemas['RepairCreate'] | Schemas['NoRepairNeededCreate'] | Schemas['DeferralCreate']} body
 * @returns {Promise<Schemas['Defect']>}
 */
export function recordDefectDecision(client, defectId, decision, body) {
  return client.post(`/defects/${defectId}/${decision}`, body);
}
