/** @returns {Promise<import('./schema').components['schemas']['Operator']>} */
export function getOperator(api) {
  return api.sendRequest('get', '/operator');
}
