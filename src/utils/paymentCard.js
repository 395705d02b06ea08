import { getTokyoDate } from './tokyoTime';

/** @typedef {import('../services/schema').components['schemas']['PaymentProfile']} PaymentProfile */

/**
 * A card works through the last day of its expiry month in Japan.
 *
 * @param {PaymentProfile} card
 */
export function isCardExpired(card, nowMs) {
  const currentMonth = getTokyoDate(nowMs).slice(0, 7);
  return currentMonth > `${card.expYear}-${formatExpiryMonth(card)}`;
}

/** Formats a card as `Visa •••• 4242`. */
export function formatCardName({ cardBrand, last4 }) {
  return `${cardBrand} •••• ${last4}`;
}

/** Formats a card's expiry as it is printed: `08/29`. */
export function formatCardExpiry(card) {
  return `${formatExpiryMonth(card)}/${String(card.expYear).slice(2)}`;
}

function formatExpiryMonth({ expMonth }) {
  return String(expMonth).padStart(2, '0');
}
