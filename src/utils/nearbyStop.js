const METERS_PER_DEGREE = 111_195;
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

/** An equirectangular approximation, which is exact enough within one region. */
function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}
