import { addInvoice, getOrderResult } from './issuance';
import { createErrorResponse, createResponse } from './responses';
import { getIncludedTaxJpy } from '../../src/utils/tax';
import { getTokyoDate } from '../../src/utils/tokyoTime';

/** Finds the item that the path names, if it is the user's. */
export function findUserItem(items, { user, pathParams }) {
  return items.find(({ id, userId }) => id === pathParams.id && userId === user.id);
}

/**
 * Voids an upcoming item. Its refund stays pending while `state.paymentOutcome` is `unknown`.
 *
 * @param {'pass' | 'ticket'} kind
 */
export function refundItem({ state, nowMs }, kind, item) {
  if (!item) return createErrorResponse(404, 'not_found');
  const hasStarted = getTokyoDate(nowMs) >= (item.validFrom ?? item.visitDate);
  if (hasStarted && item.status !== 'refunded') {
    return createErrorResponse(409, 'refund_not_allowed');
  }
  item.status = 'refunded';
  if (state.paymentOutcome !== 'unknown') {
    state.creditNoteByItemId[item.id] ??= addCreditNote(state, item, nowMs);
  }
  const creditNote = state.creditNoteByItemId[item.id];
  const refundStatus = creditNote ? 'completed' : 'pending';
  return createResponse({ [kind]: item, refundStatus, creditNote });
}

function addCreditNote(state, { orderId, priceJpy }, nowMs) {
  const order = state.orders.find(({ id }) => id === orderId);
  const { number, issuedAt, lines } = getOrderResult(state, order).invoice;
  const balanceJpy = state.invoices
    .filter((invoice) => invoice.orderId === orderId)
    .reduce((sum, { totalJpy }) => sum + totalJpy, 0);
  if (balanceJpy === priceJpy) order.status = 'refunded';
  return addInvoice(state, order, nowMs, {
    kind: 'credit_note',
    lines: [{ ...lines[0], quantity: 1, amountJpy: -priceJpy }],
    totalJpy: -priceJpy,
    taxJpy: getIncludedTaxJpy(balanceJpy - priceJpy) - getIncludedTaxJpy(balanceJpy),
    originalInvoice: { number, issuedAt },
  });
}
