export const feedbackResource = { routes: {} };
