/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SyncResponse']>} */
export function syncItems(client, items) {
  return client.post('/sync', {
    items: items.map(({ id, table, payload, dependsOnId }) => ({
      id,
      table,
      payload,
      dependsOnId,
    })),
  });
}
