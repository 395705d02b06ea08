import { addCalendarDays } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * What Checkout sells: a pass product, or admission to a venue.
 *
 * @typedef {object} Offer
 * @property {'pass' | 'ticket'} kind
 * @property {Schemas['LocalizedText']} name
 * @property {number} priceJpy
 * @property {number} validityDays
 * @property {Schemas['PassProduct']} [product] Of a pass
 * @property {Schemas['Poi']} [poi] Of a ticket
 */

/** @returns {Offer | null} Null when `product` is missing or not on sale */
export function createPassOffer(product) {
  if (!product?.active) return null;
  const { name, priceJpy, validityDays } = product;
  return { kind: 'pass', name, priceJpy, validityDays, product };
}

/** @returns {Offer | null} Null when `poi` is missing or sells no tickets */
export function createTicketOffer(poi) {
  if (poi?.kind !== 'ticket') return null;
  return { kind: 'ticket', name: poi.name, priceJpy: poi.ticketPriceJpy, validityDays: 1, poi };
}

/** @param {Offer} offer */
export function getTotalJpy(offer, quantity) {
  return offer.priceJpy * quantity;
}

/** @param {Offer} offer */
export function getLastValidDate(offer, startDate) {
  return addCalendarDays(startDate, offer.validityDays - 1);
}

/**
 * @param {Offer} offer
 * @returns {Schemas['OrderRequest']}
 */
export function createOrderRequest(offer, { startDate, quantity }) {
  return {
    productId: offer.product?.id,
    poiId: offer.poi?.id,
    startDate,
    quantity,
    expectedTotalJpy: getTotalJpy(offer, quantity),
  };
}
