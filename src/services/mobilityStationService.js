/** @returns {Promise<import('./schema').components['schemas']['MobilityStation'][]>} */
export async function listMobilityStations(api) {
  return (await api.sendRequest('get', '/mobility-stations')).items;
}
