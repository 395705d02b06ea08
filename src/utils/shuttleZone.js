import pointInPolygon from 'point-in-polygon-hao';

/** @typedef {import('../services/schema').components['schemas']['Polygon']} Polygon */

/**
 * A position on the boundary is inside, as it is for the server.
 *
 * @param {import('./geo').Position} position
 * @param {Polygon} zone
 */
export function isInsideZone({ lat, lng }, zone) {
  return pointInPolygon([lng, lat], zone.coordinates) !== false;
}

/**
 * @param {Polygon} zone
 * @returns {import('./geo').Position[]} The outer ring, for a map's polygon
 */
export function getZonePositions(zone) {
  return zone.coordinates[0].map(([lng, lat]) => ({ lat, lng }));
}
