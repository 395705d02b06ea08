import { useCallback } from 'react';

import { useSession } from './useSession';
import { useCheckoutStore } from './useStores';
import { saveUserItems } from './useTicketSync';
import { useDependencies } from '../context/DependenciesContext';
import { createOrder } from '../services/orderService';
import { isDefiniteOrderFailure } from '../utils/requestOutcome';

/** @typedef {import('../stores/checkoutStore').Purchase} Purchase */

/**
 * Returns the user's latest purchase, if any. A pending one `isSending` during its first request,
 * and `isChecking` from then until useOrderRecovery gets a definite result.
 */
export function usePurchase() {
  const { api, createUuid, stores } = useDependencies();
  const userId = useSession().user?.id;
  /** @type {Purchase | undefined} */
  const purchase = useCheckoutStore((state) => state.purchaseByUserId[userId]);
  const sendingKey = useCheckoutStore((state) => state.sendingKey);
  const dismissUserResult = useCheckoutStore((state) => state.dismissResult);
  const isSending = purchase?.idempotencyKey === sendingKey;

  /** Returns the purchase's idempotency key. A repeat while one is pending starts nothing. */
  function startPurchase(request, name) {
    const latestPurchase = stores.checkout.getState().purchaseByUserId[userId];
    if (latestPurchase?.status === 'pending') return latestPurchase.idempotencyKey;

    const idempotencyKey = createUuid();
    sendFirstAttempt(api, stores, { userId, idempotencyKey, request, name, status: 'pending' });
    return idempotencyKey;
  }

  return {
    purchase,
    isSending,
    isChecking: purchase?.status === 'pending' && !isSending,
    startPurchase,
    dismissResult: useCallback(() => dismissUserResult(userId), [dismissUserResult, userId]),
  };
}

async function sendFirstAttempt(api, stores, purchase) {
  try {
    await stores.checkout.getState().addPurchase(purchase);
  } catch (error) {
    // A key that is not on disk could not be recovered after a crash, so nothing is sent.
    const refusal = { code: 'storage_failed', reason: error.message };
    return saveOutcome(stores, { ...purchase, status: 'failed', refusal });
  }
  await sendPurchase(api, stores, purchase, { isFirstAttempt: true });
}

/**
 * Sends a pending purchase under its key, stores the outcome and resolves to the new status.
 *
 * @param {Purchase} purchase
 * @param {{ isFirstAttempt: boolean }} attempt
 */
export async function sendPurchase(api, stores, purchase, attempt) {
  const outcome = await requestOutcome(api, stores, purchase, attempt);
  await saveOutcome(stores, { ...purchase, ...outcome });
  return outcome.status;
}

async function requestOutcome(api, stores, { userId, idempotencyKey, request }, attempt) {
  try {
    const { order, passes, tickets, invoice } = await createOrder(api, idempotencyKey, request);
    if (order.status === 'pending') return { status: 'pending' };
    await saveUserItems(stores, userId, { passes, tickets, invoices: [invoice] });
    return { status: 'paid', orderId: order.id };
  } catch (error) {
    if (!isDefiniteOrderFailure(error, attempt)) return { status: 'pending' };
    const { code, message: reason, field } = error;
    return { status: 'failed', refusal: { code, reason, field } };
  }
}

/** If the write fails, the next launch finds the purchase pending and gets its outcome again. */
function saveOutcome(stores, purchase) {
  const { updatePurchase } = stores.checkout.getState();
  return updatePurchase(purchase).catch((error) => console.warn('checkout storage failed:', error));
}
