/** @typedef {{ lat: number, lng: number }} Position */
/** @typedef {{ south: number, west: number, north: number, east: number }} Bounds */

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
