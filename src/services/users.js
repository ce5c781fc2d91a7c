/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Promise<Schemas['UserDetail']>} UserResult */

/** @returns {Promise<Schemas['UserPage']>} */
export function listUsers(client, params) {
  return client.get('/users', { params });
}

/** @returns {Promise<Schemas['MailStatus']>} */
export function getMailStatus(client) {
  return client.get('/users/mail-status');
}

/** @returns {UserResult} */
export function getUser(client, userId) {
  return client.get(`/users/${userId}`);
}

/**
 * @param {Schemas['UserCreate']} details
 * @returns {UserResult}
 */
export function createUser(client, details) {
  return client.post('/users', details);
}

/**
 * @param {Schemas['UserUpdate']} details
 * @returns {UserResult}
 */
export function updateUser(client, userId, details) {
  return client.put(`/users/${userId}`, details);
}

/** @returns {UserResult} */
export function changeUserRole(client, userId, role) {
  return client.put(`/users/${userId}/role`, { role });
}

/** @returns {UserResult} */
export function resendInvitation(client, userId) {
  return client.post(`/users/${userId}/invitation`);
}

/** @returns {UserResult} */
export function deactivateUser(client, userId) {
  return client.post(`/users/${userId}/deactivation`);
}

/** @returns {UserResult} */
export function reactivateUser(client, userId) {
  return client.post(`/users/${userId}/reactivation`);
}
