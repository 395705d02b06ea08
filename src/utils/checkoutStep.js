import { isCardExpired } from './paymentCard';

/** @typedef {'offline' | 'signIn' | 'loadCard' | 'reloadCard' | 'addCard' | 'replaceCard' | 'pay'} CheckoutStep */

/**
 * Returns what has to happen next in Checkout.
 *
 * @param {object} state
 * @param {boolean} state.isOffline
 * @param {boolean} state.isSignedIn
 * @param {import('./paymentCard').PaymentProfile | null | undefined} state.card Undefined until loaded
 * @param {boolean} state.hasCardLoadFailed
 * @param {number} state.nowMs
 * @returns {CheckoutStep}
 */
export function getCheckoutStep({ isOffline, isSignedIn, card, hasCardLoadFailed, nowMs }) {
  if (isOffline) return 'offline';
  if (!isSignedIn) return 'signIn';
  if (card === undefined) return hasCardLoadFailed ? 'reloadCard' : 'loadCard';
  if (card === null) return 'addCard';
  return isCardExpired(card, nowMs) ? 'replaceCard' : 'pay';
}
