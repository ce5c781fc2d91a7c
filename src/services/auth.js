/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LoginResponse']>} */
export function logIn(client, { email, password }) {
  return client.post('/auth/login', { email, password });
}

/** @returns {Promise<Schemas['RefreshResponse']>} */
export function refreshSignIn(client, refreshToken) {
  return client.post('/auth/refresh', { refreshToken });
}

export function logOut(client, refreshToken) {
  return client.post('/auth/logout', { refreshToken });
}

/** @returns {Promise<Schemas['CurrentUser']>} */
export function getCurrentUser(client) {
  return client.get('/me');
}

/** @returns {Promise<Schemas['CurrentUser']>} */
export function changePassword(client, { currentPassword, newPassword }) {
  return client.post('/me/password', { currentPassword, newPassword });
}

export function requestPasswordReset(client, email) {
  return client.post('/auth/password-reset', { email });
}

/** @returns {Promise<Schemas['LoginResponse']>} */
export function confirmPasswordReset(client, { email, code, newPassword }) {
  return client.post('/auth/password-reset/confirmation', { email, code, newPassword });
}
