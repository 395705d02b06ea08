/** @returns {Promise<import('./schema').components['schemas']['Alert'][]>} */
export async function listAlerts(api) {
  return (await api.sendRequest('get', '/alerts')).items;
}
