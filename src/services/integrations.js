/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['IntegrationList']>} */
export function listIntegrations(client) {
  return client.get('/integrations');
}

/**
 * @param {Schemas['IntegrationInput']} details
 * @returns {Promise<Schemas['Integration']>}
 */
export function createIntegration(client, details) {
  return client.post('/integrations', details);
}

/**
 * @param {Schemas['IntegrationInput']} details
 * @returns {Promise<Schemas['Integration']>}
 */
export function updateIntegration(client, integrationId, details) {
  return client.put(`/integrations/${integrationId}`, details);
}

export function deleteIntegration(client, integrationId) {
  return client.delete(`/integrations/${integrationId}`);
}

/** @returns {Promise<Schemas['IssuedKey']>} */
export function issueApiKey(client, integrationId) {
  return client.post(`/integrations/${integrationId}/key`);
}

export function revokeApiKey(client, integrationId) {
  return client.delete(`/integrations/${integrationId}/key`);
}

/** @returns {Promise<Schemas['ConnectionCheck']>} */
export function checkConnection(client, integrationId) {
  return client.post(`/integrations/${integrationId}/check`);
}
