/** The Izu Peninsula, which the maps show until they have something more specific. */
export const REGION_BOUNDS = { south: 34.58, west: 138.72, north: 35.17, east: 139.18 };

export const LOCATION_TIMEOUT_MS = 8_000;
