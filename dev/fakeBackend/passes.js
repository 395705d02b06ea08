import { findUserItem, refundItem } from './refunds';
import { createResponse } from './responses';

export const passesResource = {
  createState: () => ({ passes: [] }),

  routes: {
    'GET /passes': ({ state, user }) =>
      createResponse({ items: state.passes.filter(({ userId }) => userId === user.id) }),

    'POST /passes/{id}/refund': (context) =>
      refundItem(context, 'pass', findUserItem(context.state.passes, context)),
  },
};
