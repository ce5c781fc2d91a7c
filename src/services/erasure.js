/** @returns {Promise<void>} */
export function requestAccountDeletion(client, { currentPassword }) {
  return client.post('/me/deletion', { currentPassword });
}
