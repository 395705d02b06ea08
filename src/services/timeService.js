/**
 * @param {import('./apiClient').ApiClient} api
 * @returns {Promise<import('./schema').components['schemas']['ServerTime']>}
 */
export function getServerTime(api) {
  return api.sendRequest('get', '/time');
}
