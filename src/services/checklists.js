/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChecklistList']>} */
export function listChecklists(client) {
  return client.get('/checklists');
}

/**
 * @param {Schemas['ChecklistDraft']} draft
 * @returns {Promise<Schemas['ChecklistDetail']>}
 */
export function publishChecklist(client, draft) {
  return client.post('/checklists', draft);
}
