import { getDistanceMeters } from './geo';

const MAX_NEARBY_DISTANCE_METERS = 500;

/**
 * Returns the nearest stop within 500 m of `position`, if there is one.
 *
 * @param {import('../services/schema').components['schemas']['Stop'][]} stops
 * @param {import('./geo').Position} position
 */
export function findNearbyStop(stops, position) {
  return stops
    .filter((stop) => getDistanceMeters(stop, position) <= MAX_NEARBY_DISTANCE_METERS)
    .sort((a, b) => getDistanceMeters(a, position) - getDistanceMeters(b, position))[0];
}
