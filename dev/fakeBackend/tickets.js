import { createResponse } from './responses';

export const ticketsResource = {
  createState: () => ({ tickets: [] }),

  routes: {
    'GET /tickets': ({ state, user }) =>
      createResponse({ items: state.tickets.filter(({ userId }) => userId === user.id) }),
  },
};
