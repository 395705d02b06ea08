import { createResponse } from './responses';

export const invoicesResource = {
  createState: () => ({ invoices: [] }),

  routes: {
    'GET /invoices': ({ state, user }) =>
      createResponse({ items: state.invoices.filter(({ userId }) => userId === user.id) }),

    'GET /invoices/{id}/pdf': () => new Response('%PDF-1.7'),
  },
};
