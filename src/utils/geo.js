/** @typedef {{ lat: number, lng: number }} Position */
/** @typedef {{ south: number, west: number, north: number, east: number }} Bounds */

const METERS_PER_DEGREE = 111_195;

/**
 * @param {Position} position
 * @param {Bounds} bounds
 */
export function isInsideBounds({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/**
 * @param {Position[]} positions At least one
 * @returns {Bounds}
 */
export function getBounds(positions) {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

/** An equirectangular approximation, which is exact enough within one region. */
export function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}
