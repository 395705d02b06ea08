/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Pass'][]>} */
export function listPasses(api) {
  return api.listAllPages('/passes');
}

/** @returns {Promise<Schemas['PassRefund']>} */
export function refundPass(api, passId) {
  return api.sendRequest('post', '/passes/{id}/refund', { params: { path: { id: passId } } });
}
