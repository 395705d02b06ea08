export const ordersResource = { createState: () => ({ orders: [] }), routes: {} };
