import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../../context/DependenciesContext';
import { usePaymentProfile } from '../../../hooks/usePaymentProfile';
import { usePurchase } from '../../../hooks/usePurchase';
import { createOrderRequest } from '../../../utils/offer';

const PURCHASE_ROUTE_NAMES = ['PassCatalogue', 'Checkout'];

/** Pays for an offer, and reacts to the result of the purchase that this screen started. */
export function usePayment({ refetchOffer }) {
  const { haptics } = useDependencies();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { refetch: refetchCard } = usePaymentProfile();
  const { purchase, isSending, isChecking, startPurchase, dismissResult } = usePurchase();
  const [ownKey, setOwnKey] = useState(null);
  const ownPurchase = purchase?.idempotencyKey === ownKey ? purchase : undefined;
  const paidOrderId = ownPurchase?.orderId;
  const hasFailed = ownPurchase?.status === 'failed';

  useEffect(() => {
    if (!paidOrderId || !isFocused) return;
    haptics.notifySuccess();
    showPurchaseSuccess(navigation, paidOrderId);
    dismissResult();
  }, [paidOrderId, isFocused, haptics, navigation, dismissResult]);

  useEffect(() => {
    if (!hasFailed) return undefined;
    haptics.notifyError();
    // A refusal can mean that the price, the opening days or the card have changed.
    refetchOffer();
    refetchCard();
    // The buyer has read the failure here, so the Tickets tab need not repeat it.
    return navigation.addListener('beforeRemove', dismissResult);
  }, [hasFailed, haptics, navigation, refetchOffer, refetchCard, dismissResult]);

  return {
    isSending,
    isChecking,
    hasFailed,
    payForOffer: (offer, values) =>
      setOwnKey(startPurchase(createOrderRequest(offer, values), offer.name)),
  };
}

/** Back then leads to where the purchase began, and never to a second Pay button. */
function showPurchaseSuccess(navigation, orderId) {
  const state = navigation.getState();
  const routes = [
    ...state.routes.filter(({ name }) => !PURCHASE_ROUTE_NAMES.includes(name)),
    { name: 'PurchaseSuccess', params: { orderId } },
  ];
  navigation.reset({ ...state, routes, index: routes.length - 1 });
}
