/**
 * @param {import('./apiClient').ApiClient} api
 * @param {{ query: string, lat?: number, lng?: number }} search
 * @param {AbortSignal} signal
 * @returns {Promise<import('./schema').components['schemas']['PlaceList']>}
 */
export function searchPlaces(api, search, signal) {
  return api.sendRequest('get', '/places', { params: { query: search }, signal });
}
