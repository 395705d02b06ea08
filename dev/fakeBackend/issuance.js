import { randomUUID } from 'node:crypto';

import { products } from './catalogue';
import { getIncludedTaxJpy } from '../../src/utils/tax';
import { addCalendarDays, getTokyoDate } from '../../src/utils/tokyoTime';

/** @typedef {import('../../src/services/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Sale
 * @property {Schemas['PassProduct']} [product] The Wide pass by default
 * @property {Schemas['Poi']} [poi] Sells this venue's tickets instead of passes
 * @property {string} [startDate] Today by default; a past date gives expired items
 * @property {number} [quantity]
 * @property {number} [nowMs] The time of the sale
 */

const PUBLIC_BASE_URL = 'https://api.kinme.example';

/**
 * Adds a paid order, its passes or tickets, and its invoice to `state`, with no checks.
 *
 * @param {Schemas['User']} user
 * @param {Sale} [sale]
 * @returns {Schemas['OrderResult']}
 */
export function issuePaidOrder(state, user, sale = {}) {
  const { nowMs = Date.now() } = sale;
  const defaults = { product: products.wide, startDate: getTokyoDate(nowMs), quantity: 1, nowMs };
  const completeSale = { ...defaults, ...sale };
  const order = addPendingOrder(state, user, completeSale);
  issueItems(state, user, order, completeSale);
  return getOrderResult(state, order);
}

export function addPendingOrder(state, user, { product, poi, quantity, nowMs }) {
  const item = poi
    ? { poiId: poi.id, name: poi.name, unitPriceJpy: poi.ticketPriceJpy }
    : { productId: product.id, name: product.name, unitPriceJpy: product.priceJpy };
  const order = {
    id: randomUUID(),
    userId: user.id,
    items: [{ ...item, qty: quantity }],
    totalJpy: item.unitPriceJpy * quantity,
    status: 'pending',
    createdAt: new Date(nowMs).toISOString(),
  };
  state.orders.push(order);
  return order;
}

export function issueItems(state, user, order, { product, poi, startDate, quantity, nowMs }) {
  const [{ name, unitPriceJpy }] = order.items;
  for (let index = 0; index < quantity; index += 1) {
    const id = createItemId(state);
    const item = {
      id,
      orderId: order.id,
      userId: user.id,
      priceJpy: unitPriceJpy,
      holderName: user.displayName,
      qrPayload: `${PUBLIC_BASE_URL}/verify/${id}`,
    };
    if (poi) state.tickets.unshift({ ...item, ...createTicketTerms(poi, startDate) });
    else state.passes.unshift({ ...item, ...createPassTerms(product, startDate, nowMs) });
  }
  order.status = 'paid';
  const itemKind = poi ? 'ticket' : 'pass';
  addInvoice(state, order, nowMs, {
    kind: 'invoice',
    lines: [{ itemKind, name, quantity, unitPriceJpy, amountJpy: order.totalJpy }],
    totalJpy: order.totalJpy,
    taxJpy: getIncludedTaxJpy(order.totalJpy),
  });
}

/** Like the server's version 7 UUIDs, these ids sort in order of issue. */
function createItemId({ passes, tickets }) {
  const serialNumber = String(passes.length + tickets.length + 1).padStart(12, '0');
  return `00000000-0000-7000-8000-${serialNumber}`;
}

function createPassTerms(product, startDate, nowMs) {
  return {
    productId: product.id,
    productName: product.name,
    area: product.area,
    modes: product.modes,
    validFrom: startDate,
    validUntil: `${addCalendarDays(startDate, product.validityDays - 1)}T23:59:59+09:00`,
    status: startDate > getTokyoDate(nowMs) ? 'upcoming' : 'active',
  };
}

function createTicketTerms(poi, visitDate) {
  return { poiId: poi.id, poiName: poi.name, visitDate, status: 'valid' };
}

export function addInvoice(state, order, nowMs, fields) {
  const id = randomUUID();
  const serialNumber = String(state.invoices.length + 1).padStart(6, '0');
  const invoice = {
    id,
    orderId: order.id,
    userId: order.userId,
    number: `${getTokyoDate(nowMs).slice(0, 4)}-${serialNumber}`,
    issuedAt: new Date(nowMs).toISOString(),
    pdfUrl: `${PUBLIC_BASE_URL}/invoices/${id}/pdf`,
    ...fields,
  };
  state.invoices.unshift(invoice);
  return invoice;
}

/** @returns {Schemas['OrderResult']} */
export function getOrderResult(state, order) {
  const isOfOrder = ({ orderId }) => orderId === order.id;
  return {
    order,
    passes: state.passes.filter(isOfOrder).reverse(),
    tickets: state.tickets.filter(isOfOrder).reverse(),
    invoice: state.invoices.filter(isOfOrder).find(({ kind }) => kind === 'invoice'),
  };
}
