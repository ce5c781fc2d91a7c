/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Readiness']>} */
export function getReadiness(client) {
  return client.get('/readiness');
}

/**
 * @param {{recordType: 'pre-trips' | 'repairs' | 'services' | 'diary-days', period: string}} params
 * @returns {Promise<Schemas['PreTripKpiPage' | 'RepairKpiPage' | 'ServiceKpiPage' | 'DiaryDayKpiPage']>}
 */
export function listKpiRecords(client, { recordType, ...params }) {
  return client.get(`/readiness/${recordType}`, { params });
}
