import { isDeepStrictEqual } from 'node:util';

import { addPendingOrder, getOrderResult, issueItems } from './issuance';
import { createErrorResponse, createResponse } from './responses';
import { isSoldForDate, listStartDates } from '../../src/utils/checkoutRules';
import { createPassOffer, createTicketOffer } from '../../src/utils/offer';
import { isCardExpired } from '../../src/utils/paymentCard';

export const ordersResource = {
  createState: () => ({
    orders: [],
    checkoutByKey: {},
    creditNoteByItemId: {},
    /** The gateway's ledger of approved charges. */
    charges: [],
    /** @type {'approve' | 'decline' | 'unknown'} An order stays pending while this is `unknown`. */
    paymentOutcome: 'approve',
  }),

  routes: {
    'POST /orders': (context) => {
      const { state, user, headers, body, nowMs } = context;
      const key = `${user.id}:${headers.get('Idempotency-Key')}`;
      if (!state.checkoutByKey[key]) {
        const product = state.products.find(({ id }) => id === body.productId);
        const poi = state.pois.find(({ id }) => id === body.poiId);
        const refusal = findRefusal(context, createPassOffer(product) ?? createTicketOffer(poi));
        if (refusal) return refusal;
        const sale = { product, poi, startDate: body.startDate, quantity: body.quantity, nowMs };
        state.checkoutByKey[key] = { body, sale, order: addPendingOrder(state, user, sale) };
      }

      const { order, sale, body: firstBody } = state.checkoutByKey[key];
      if (!isDeepStrictEqual(body, firstBody)) {
        return createErrorResponse(409, 'idempotency_key_reused');
      }
      if (order.status === 'pending') settleOrder(state, user, order, sale);
      if (order.status === 'failed') return createErrorResponse(402, 'payment_declined');
      return createResponse(getOrderResult(state, order), order.status === 'pending' ? 202 : 201);
    },
  },
};

function findRefusal({ state, user, body, nowMs }, offer) {
  const card = state.cardByUserId[user.id];
  if (!listStartDates(nowMs).includes(body.startDate)) {
    return createErrorResponse(400, 'validation_failed', { field: 'startDate' });
  }
  if (!offer) return createErrorResponse(409, 'not_on_sale');
  if (!isSoldForDate(offer, body.startDate, nowMs)) {
    return createErrorResponse(409, 'venue_closed');
  }
  if (offer.priceJpy * body.quantity !== body.expectedTotalJpy) {
    return createErrorResponse(409, 'price_changed');
  }
  if (!card) return createErrorResponse(409, 'payment_profile_required');
  return isCardExpired(card, nowMs) ? createErrorResponse(409, 'card_expired') : null;
}

function settleOrder(state, user, order, sale) {
  if (state.paymentOutcome === 'decline') order.status = 'failed';
  if (state.paymentOutcome === 'approve') {
    state.charges.push({ orderId: order.id, amountJpy: order.totalJpy });
    issueItems(state, user, order, sale);
  }
}
