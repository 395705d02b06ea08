/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./apiClient').ApiClient} api
 * @param {import('../utils/itineraryResults').ItinerarySearch} search
 * @returns {Promise<Schemas['ItineraryList']>}
 */
export function findItineraries(api, { timeMs, ...search }) {
  const time = timeMs === undefined ? undefined : new Date(timeMs).toISOString();
  return api.sendRequest('get', '/itineraries', { params: { query: { ...search, time } } });
}

/** @returns {Promise<Schemas['LegStatus'][]>} */
export async function listLegStatuses(api, legIds) {
  const { items } = await api.sendRequest('get', '/leg-statuses', {
    params: { query: { ids: legIds } },
  });
  return items;
}
