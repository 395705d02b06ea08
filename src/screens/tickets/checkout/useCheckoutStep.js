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
  const hasOpenedSignInRef = useRef(false);
  const hasOpenedPaymentProfileRef = useRef(false);

  const returnLabel = t(`checkout.returnLabel.${offer.kind}`, { name: localize(offer.name) });
  const openSignIn = useCallback(() => {
    hasOpenedSignInRef.current = true;
    navigation.navigate('SignIn', { returnLabel });
  }, [navigation, returnLabel]);

  const openPaymentProfile = useCallback(() => {
    hasOpenedPaymentProfileRef.current = true;
    navigation.navigate('PaymentProfile', { isForCheckout: true });
  }, [navigation]);

  useEffect(() => {
    if (!isFocused) return;
    if (step === 'signIn' && !hasOpenedSignInRef.current) openSignIn();
    if (step === 'addCard' && !hasOpenedPaymentProfileRef.current) openPaymentProfile();
  }, [step, isFocused, openSignIn, openPaymentProfile]);

  return { step, card, openSignIn, openPaymentProfile, reloadCard: () => refetch() };
}
