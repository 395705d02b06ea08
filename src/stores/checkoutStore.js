import { createPersistedStore } from './createPersistedStore';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * One tap on Pay, kept until the buyer has seen its result.
 *
 * @typedef {object} Purchase
 * @property {string} userId
 * @property {string} idempotencyKey
 * @property {Schemas['OrderRequest']} request
 * @property {Schemas['LocalizedText']} name
 * @property {'pending' | 'paid' | 'failed'} status
 * @property {string} [orderId] Once paid
 * @property {Schemas['Error']} [refusal] Once failed
 */

/** Each user's latest purchase. It outlives a restart and a sign-out, so no payment is forgotten. */
export function createCheckoutStore(storage) {
  const partialize = ({ purchaseByUserId }) => ({ purchaseByUserId });
  return createPersistedStore({ storage, name: 'checkout', version: 1, partialize }, (set) => ({
    /** @type {Record<string, Purchase>} */
    purchaseByUserId: {},
    /** The idempotency key whose first request is in flight. */
    sendingKey: null,

    /** @param {Purchase} purchase */
    addPurchase: (purchase) =>
      set(({ purchaseByUserId }) => ({
        purchaseByUserId: { ...purchaseByUserId, [purchase.userId]: purchase },
        sendingKey: purchase.idempotencyKey,
      })),

    /** Ignores a late response about a purchase that is no longer pending. */
    updatePurchase: (purchase) =>
      set(({ purchaseByUserId }) => {
        const { idempotencyKey, status } = purchaseByUserId[purchase.userId] ?? {};
        if (idempotencyKey !== purchase.idempotencyKey || status !== 'pending') return {};
        return {
          purchaseByUserId: { ...purchaseByUserId, [purchase.userId]: purchase },
          sendingKey: null,
        };
      }),

    /** Forgets the user's paid or failed purchase. A pending one stays. */
    dismissResult: (userId) =>
      set(({ purchaseByUserId }) => {
        const { [userId]: purchase, ...otherPurchases } = purchaseByUserId;
        return purchase?.status === 'pending' ? {} : { purchaseByUserId: otherPurchases };
      }),
  }));
}
