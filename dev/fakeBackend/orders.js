export const ordersResource = { routes: {} };
