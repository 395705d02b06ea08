import { findUserItem, refundItem } from './refunds';
import { createErrorResponse, createResponse } from './responses';
import { getTokyoDate } from '../../src/utils/tokyoTime';

export const ticketsResource = {
  createState: () => ({ tickets: [] }),

  routes: {
    'GET /tickets': ({ state, user }) =>
      createResponse({ items: state.tickets.filter(({ userId }) => userId === user.id) }),

    'POST /tickets/{id}/use': (context) => {
      const ticket = findUserItem(context.state.tickets, context);
      if (!ticket) return createErrorResponse(404, 'not_found');
      if (ticket.status === 'used') return createResponse(ticket);
      const usedAt = context.query.usedAt ?? new Date(context.nowMs).toISOString();
      if (ticket.status === 'refunded' || getTokyoDate(usedAt) !== ticket.visitDate) {
        return createErrorResponse(409, 'ticket_not_valid');
      }
      return createResponse(Object.assign(ticket, { status: 'used', usedAt }));
    },

    'POST /tickets/{id}/refund': (context) =>
      refundItem(context, 'ticket', findUserItem(context.state.tickets, context)),
  },
};
