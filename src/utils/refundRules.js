import { addCalendarDays } from './tokyoTime';

/** @typedef {import('./purchasedItems').PurchasedItem} PurchasedItem */

/**
 * Refunds end when the first valid date begins.
 *
 * @param {{ firstDate: string }} item
 */
export function getLastRefundDate({ firstDate }) {
  return addCalendarDays(firstDate, -1);
}

/**
 * The server issues a credit note once the gateway confirms a refund.
 *
 * @param {PurchasedItem[]} orderItems
 * @param {import('../services/schema').components['schemas']['Invoice'][]} orderInvoices
 * @returns {'pending' | 'completed'}
 */
export function getRefundStatus(orderItems, orderInvoices) {
  const refundCount = orderItems.filter(({ status }) => status === 'refunded').length;
  const creditNoteCount = orderInvoices.filter(({ kind }) => kind === 'credit_note').length;
  return creditNoteCount < refundCount ? 'pending' : 'completed';
}
