/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaymentProfile'] | null>} Null when no card is saved */
export async function getPaymentProfile(api) {
  return (await api.sendRequest('get', '/payment-profile')) ?? null;
}

/** @returns {Promise<Schemas['VaultSession']>} */
export function createVaultSession(api) {
  return api.sendRequest('post', '/payment-profile/vault-sessions');
}

/** @returns {Promise<Schemas['PaymentProfile']>} */
export function savePaymentProfile(api, vaultSessionId) {
  return api.sendRequest('put', '/payment-profile', { body: { vaultSessionId } });
}

export function deletePaymentProfile(api) {
  return api.sendRequest('delete', '/payment-profile');
}
