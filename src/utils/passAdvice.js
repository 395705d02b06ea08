import { getLegCoverage } from './passCoverage';
import { getTokyoDate } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * @typedef {object} PassAdvice
 * @property {Schemas['PassProduct']} product The cheapest one on sale that covers the legs
 * @property {string} startDate
 * @property {'passCheaper' | 'singlesCheaper' | 'samePrice' | 'unknownFare'} comparison
 * @property {number} [returnFareJpy] Twice the legs' single fares
 */

/** Returns the uncovered legs for which a pass can still be bought on `today`. */
export function listLegsNeedingPass({ legs }, passes, today) {
  return legs.filter(
    (leg) => getLegCoverage(leg, passes) === 'uncovered' && getTokyoDate(leg.depart) >= today,
  );
}

/**
 * @param {Schemas['Leg'][]} legs
 * @param {Schemas['PassProduct'][]} products
 * @returns {PassAdvice | null} null if `legs` is empty or no one product covers them all
 */
export function getPassAdvice(legs, products) {
  const [product] = products
    .filter(({ id, active }) => active && legs.every((leg) => leg.coveringProductIds.includes(id)))
    .sort((a, b) => a.priceJpy - b.priceJpy);
  if (legs.length === 0 || !product) return null;

  const startDate = getTokyoDate(legs[0].depart);
  if (legs.some(({ fareJpy }) => fareJpy === undefined)) {
    return { product, startDate, comparison: 'unknownFare' };
  }
  const returnFareJpy = 2 * legs.reduce((sum, { fareJpy }) => sum + fareJpy, 0);
  const comparison = comparePrices(product.priceJpy, returnFareJpy);
  return { product, startDate, comparison, returnFareJpy };
}

function comparePrices(passPriceJpy, returnFareJpy) {
  if (passPriceJpy === returnFareJpy) return 'samePrice';
  return passPriceJpy < returnFareJpy ? 'passCheaper' : 'singlesCheaper';
}
