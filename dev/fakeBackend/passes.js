import { createResponse } from './responses';

export const passesResource = {
  createState: () => ({ passes: [] }),

  routes: {
    'GET /passes': ({ state, user }) =>
      createResponse({ items: state.passes.filter(({ userId }) => userId === user.id) }),
  },
};
