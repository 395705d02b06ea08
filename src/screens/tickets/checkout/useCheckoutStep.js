import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { usePaymentProfile } from '../../../hooks/usePaymentProfile';
import { useSession } from '../../../hooks/useSession';
import { getCheckoutStep } from '../../../utils/checkoutStep';

/**
 * Returns the CheckoutStep and its actions. Sign In and Payment Profile each open by themselves
 * only once, so backing out of them stays on Checkout.
 */
export function useCheckoutStep(offer, nowMs) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isOffline } = useConnectivity();
  const { isSignedIn } = useSession();
  const { data: card, isError: hasCardLoadFailed, refetch } = usePaymentProfile();
  const step = getCheckoutStep({ isOffline, isSignedIn, card, hasCardLoadFailed, nowMs });
  const reachedStepsRef = useRef(new Set());

  const returnLabel = t(`checkout.returnLabel.${offer.kind}`, { name: localize(offer.name) });
  const openSignIn = useCallback(
    () => navigation.navigate('SignIn', { returnLabel, returnIcon: 'ticket' }),
    [navigation, returnLabel],
  );
  const openPaymentProfile = useCallback(
    () => navigation.navigate('PaymentProfile', { isForCheckout: true }),
    [navigation],
  );

  useEffect(() => {
    if (!isFocused || reachedStepsRef.current.has(step)) return;
    reachedStepsRef.current.add(step);
    if (step === 'signIn') openSignIn();
    if (step === 'addCard') openPaymentProfile();
  }, [step, isFocused, openSignIn, openPaymentProfile]);

  return { step, card, openSignIn, openPaymentProfile, reloadCard: () => refetch() };
}
