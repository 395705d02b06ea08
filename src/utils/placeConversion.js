/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Stop']} stop
 * @returns {Schemas['Place']}
 */
export function convertStopToPlace({ id, name, lat, lng, modes }) {
  return { id, kind: modes.includes('train') ? 'station' : 'bus_stop', name, lat, lng };
}

/**
 * @param {Schemas['Poi']} poi
 * @returns {Schemas['Place']}
 */
export function convertPoiToPlace({ id, name, lat, lng, category, kind }) {
  return { id, kind: 'poi', name, lat, lng, poiCategory: category, poiKind: kind };
}
