/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Without a date, a driver gets the run-sheets of the active shift, today and the next 7 days.
 *
 * @returns {Promise<Schemas['RunSheet'][]>}
 */
export async function listRunSheets(client, { date } = {}) {
  const { items } = await client.get('/runsheets', { params: { date } });
  return items;
}

/** @returns {Promise<Schemas['RunSheet']>} */
export function getRunSheet(client, shiftId) {
  return client.get(`/runsheets/${shiftId}`);
}
