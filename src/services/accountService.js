/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export function getAccount(api) {
  return api.sendRequest('get', '/account');
}

/**
 * @param {Schemas['AccountUpdate']} update
 * @returns {Promise<Schemas['User']>}
 */
export function updateAccount(api, update) {
  return api.sendRequest('patch', '/account', { body: update });
}

export function deleteAccount(api) {
  return api.sendRequest('delete', '/account');
}
