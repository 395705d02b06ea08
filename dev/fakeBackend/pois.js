export const poisResource = { routes: {} };
