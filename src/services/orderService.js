/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * A repeated `idempotencyKey` returns its order's current result and charges nothing.
 *
 * @param {Schemas['OrderRequest']} request
 * @returns {Promise<Schemas['OrderResult']>}
 */
export function createOrder(api, idempotencyKey, request) {
  return api.sendRequest('post', '/orders', {
    params: { header: { 'Idempotency-Key': idempotencyKey } },
    body: request,
  });
}
