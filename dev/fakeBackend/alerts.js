export const alertsResource = { routes: {} };
