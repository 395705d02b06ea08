export const placesResource = { routes: {} };
