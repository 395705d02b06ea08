export const itinerariesResource = { routes: {} };
