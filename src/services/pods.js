/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Pod']>} */
export function getPod(client, podId) {
  return client.get(`/pods/${podId}`);
}
