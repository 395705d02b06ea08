/** @typedef {import('./geo').Position} Position */
/** @typedef {import('./geo').Bounds} Bounds */
/** @typedef {{ width: number, height: number }} Size In points */
/** @typedef {{ center: Position, zoom: number }} Camera At zoom 0 the world is 256 points wide */
/** @typedef {Camera & { bounds: Bounds, size: Size }} Viewport The uncovered part of a map */

export const TILE_SIZE = 256;
export const MIN_ZOOM = 7;
export const MAX_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 350;
/** Street level: the closest that fitting bounds goes, however small they are. */
export const MAX_FIT_ZOOM = 16;
/** Leaves room for a marker and its caption on the edge of the fitted bounds. */
const FIT_MARGIN = 36;
const MIN_FIT_LENGTH = 48;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns a position's Web Mercator coordinates in points, from the world's north-west corner. */
export function projectPosition({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)),
  };
}

/** The inverse of projectPosition. */
export function unprojectPoint({ x, y }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the size of the part of a map that `padding` leaves uncovered. */
export function subtractPadding({ width, height }, { top = 0, bottom = 0 } = {}) {
  return { width, height: Math.max(0, height - top - bottom) };
}

/**
 * @param {Bounds} bounds May be a single point
 * @param {Size} size
 * @returns {Camera}
 */
export function fitCamera({ south, west, north, east }, size) {
  const northWest = projectPosition({ lat: north, lng: west }, 0);
  const southEast = projectPosition({ lat: south, lng: east }, 0);
  const getZoom = (length, span) =>
    Math.log2(Math.max(MIN_FIT_LENGTH, length - 2 * FIT_MARGIN) / span);

  return {
    center: unprojectPoint(
      { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
      0,
    ),
    zoom: Math.min(
      MAX_FIT_ZOOM,
      getZoom(size.width, southEast.x - northWest.x),
      getZoom(size.height, southEast.y - northWest.y),
    ),
  };
}

/**
 * @param {Camera} camera
 * @param {Size} size
 * @returns {Viewport}
 */
export function getViewport({ center, zoom }, { width, height }) {
  const { x, y } = projectPosition(center, zoom);
  const northWest = unprojectPoint({ x: x - width / 2, y: y - height / 2 }, zoom);
  const southEast = unprojectPoint({ x: x + width / 2, y: y + height / 2 }, zoom);
  return {
    center,
    zoom,
    size: { width, height },
    bounds: {
      south: southEast.lat,
      west: northWest.lng,
      north: northWest.lat,
      east: southEast.lng,
    },
  };
}
