/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['InspectionSummary'][], nextCursor: string | null}>} */
export function listInspections(client, params) {
  return client.get('/inspections', { params });
}

/** @returns {Promise<Schemas['Inspection']>} */
export function getInspection(client, inspectionId) {
  return client.get(`/inspections/${inspectionId}`);
}
