export const operatorResource = { routes: {} };
