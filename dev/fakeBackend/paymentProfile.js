export const paymentProfileResource = { routes: {} };
