export const stopsResource = { routes: {} };
