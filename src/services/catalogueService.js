/**
 * @param {import('./apiClient').ApiClient} api
 * @returns {Promise<import('./schema').components['schemas']['Catalogue']>}
 */
export function getCatalogue(api) {
  return api.sendRequest('get', '/catalogue');
}
