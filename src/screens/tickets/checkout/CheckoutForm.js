import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckoutButton } from './CheckoutButton';
import { DateAdvice } from './DateAdvice';
import { OfferSummary } from './OfferSummary';
import { OrderOptions } from './OrderOptions';
import { PaymentCheck } from './PaymentCheck';
import { PriceSummary } from './PriceSummary';
import { SaleTerms } from './SaleTerms';
import { StartDateField } from './StartDateField';
import { useCheckoutForm } from './useCheckoutForm';
import { useCheckoutStep } from './useCheckoutStep';
import { ScreenContent } from '../../../components/ScreenContent';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useIsCompact } from '../../../components/useIsCompact';
import { useServerClock } from '../../../hooks/useServerClock';
import { spacing } from '../../../styles/spacing';
import { getTotalJpy } from '../../../utils/offer';
import { PurchaseNotice } from '../PurchaseNotice';

export function CheckoutForm({ offer, requestedDate, payment }) {
  const nowMs = useServerClock();
  const isCompact = useIsCompact();
  const checkoutStep = useCheckoutStep(offer, nowMs);
  const form = useCheckoutForm(offer, requestedDate, nowMs);
  const { startDate, startDateErrorKey, quantity } = form;
  const { isSending, isChecking, hasFailed, payForOffer } = payment;
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (hasFailed || startDateErrorKey) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [hasFailed, startDateErrorKey]);

  if (isChecking) return <PaymentCheck checkoutStep={checkoutStep} />;

  const dateProps = { offer, startDate, nowMs };
  return (
    <>
      <ScreenContent ref={scrollViewRef}>
        {!isSending && <PurchaseNotice />}
        <OfferSummary offer={offer} />
        <View style={[styles.fields, isSending && styles.locked]}>
          <StartDateField
            {...dateProps}
            errorKey={startDateErrorKey}
            onChange={form.setStartDate}
          />
          {!startDateErrorKey && <DateAdvice {...dateProps} onChange={form.setStartDate} />}
          <OrderOptions
            kind={offer.kind}
            quantity={quantity}
            card={checkoutStep.card}
            nowMs={nowMs}
            onChangeQuantity={form.setQuantity}
            onChangeCard={checkoutStep.openPaymentProfile}
          />
        </View>
        <PriceSummary offer={offer} quantity={quantity} />
        {isCompact && <SaleTerms {...dateProps} />}
      </ScreenContent>
      <ScreenFooter>
        {!isCompact && <SaleTerms {...dateProps} />}
        <CheckoutButton
          checkoutStep={checkoutStep}
          totalJpy={getTotalJpy(offer, quantity)}
          isSending={isSending}
          isDateValid={!startDateErrorKey}
          onPay={form.handleSubmit((values) => payForOffer(offer, values))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.medium, marginTop: spacing.small },
  locked: { pointerEvents: 'none' },
});
