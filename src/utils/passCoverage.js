import { isTransitLeg } from './leg';
import { getPassStatus } from './passStatus';
import { toEpochMs } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']} Schemas */
/** @typedef {'free' | 'covered' | 'uncovered'} Coverage */

/** Returns the sorted, distinct product ids of the passes that are valid at `instant`. */
export function listUsableProductIds(passes, instant) {
  const validPasses = passes.filter((pass) => getPassStatus(pass, toEpochMs(instant)) === 'active');
  return [...new Set(validPasses.map(({ productId }) => productId))].sort();
}

/**
 * A pass must be valid at the scheduled departure, so a delay past midnight changes nothing.
 *
 * @param {Schemas['Leg']} leg
 * @param {Schemas['Pass'][]} passes
 * @returns {Coverage}
 */
export function getLegCoverage(leg, passes) {
  if (!isTransitLeg(leg)) return 'free';
  const productIds = listUsableProductIds(passes, leg.depart);
  return productIds.some((id) => leg.coveringProductIds.includes(id)) ? 'covered' : 'uncovered';
}

/**
 * Passes combine: each leg may be covered by a different one.
 *
 * @returns {Coverage}
 */
export function getItineraryCoverage({ legs }, passes) {
  const coverages = legs.map((leg) => getLegCoverage(leg, passes));
  if (coverages.includes('uncovered')) return 'uncovered';
  return coverages.includes('covered') ? 'covered' : 'free';
}
