import { randomUUID } from 'node:crypto';

import { createResponse } from './responses';

export const feedbackResource = {
  routes: {
    'POST /feedback': ({ body: { category, message }, user, nowMs }) =>
      createResponse(
        {
          id: randomUUID(),
          userId: user?.id,
          category,
          message,
          createdAt: new Date(nowMs).toISOString(),
        },
        201,
      ),
  },
};
