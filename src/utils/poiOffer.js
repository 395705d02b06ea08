/**
 * @param {import('../services/schema').components['schemas']['Poi']} poi
 * @param {string} today The date in Japan
 * @returns {'none' | 'ticket' | 'discount' | 'expiredDiscount'}
 */
export function getPoiOffer({ kind, discountValidUntil }, today) {
  if (kind === 'ticket') return 'ticket';
  if (kind !== 'discount') return 'none';
  const isCurrent = discountValidUntil !== undefined && discountValidUntil >= today;
  return isCurrent ? 'discount' : 'expiredDiscount';
}
