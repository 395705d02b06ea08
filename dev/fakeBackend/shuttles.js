export const shuttlesResource = { routes: {} };
