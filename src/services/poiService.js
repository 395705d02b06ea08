/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Poi'][]>} */
export async function listPois(api) {
  return (await api.sendRequest('get', '/pois')).items;
}

/** @returns {Promise<Schemas['Poi']>} */
export function getPoi(api, poiId) {
  return api.sendRequest('get', '/pois/{id}', { params: { path: { id: poiId } } });
}

/** @returns {Promise<Schemas['Discount'] | null>} Null when there is no current offer */
export async function getPoiDiscount(api, poiId) {
  try {
    return await api.sendRequest('get', '/pois/{id}/discount', { params: { path: { id: poiId } } });
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

export function getPhotoUrl(api, photoId) {
  return `${api.baseUrl}/photos/${photoId}`;
}
