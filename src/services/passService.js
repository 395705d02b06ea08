/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Pass'][]>} */
export function listPasses(api) {
  return api.listAllPages('/passes');
}
