export const departuresResource = { routes: {} };
