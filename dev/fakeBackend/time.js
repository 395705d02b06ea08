import { createResponse } from './responses';

export const timeResource = {
  routes: {
    'GET /time': ({ nowMs }) => createResponse({ now: new Date(nowMs).toISOString() }),
  },
};
