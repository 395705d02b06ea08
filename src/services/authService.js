/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} request */
export function requestSignInCode(api, request) {
  return api.sendRequest('post', '/auth/code', { body: request });
}

/**
 * @param {Schemas['CodeVerification']} verification
 * @returns {Promise<Schemas['Session']>}
 */
export function verifySignInCode(api, verification) {
  return api.sendRequest('post', '/auth/verify', { body: verification });
}

export function deleteSession(api) {
  return api.sendRequest('delete', '/auth/session');
}
