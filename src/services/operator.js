/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Operator']>} */
export function getOperator(client) {
  return client.get('/operator');
}

/**
 * @param {Schemas['OperatorUpdate']} settings
 * @returns {Promise<Schemas['Operator']>}
 */
export function updateOperator(client, settings) {
  return client.put('/operator', settings);
}

/** @returns {Promise<Schemas['SetupProgress']>} */
export function getSetupProgress(client) {
  return client.get('/operator/setup');
}
