import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../context/useLocale';
import { formatYen } from '../../../utils/formatYen';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** Checkout's primary button: the next step, or Pay under the reason that blocks it. */
export function CheckoutButton({ checkoutStep, totalJpy, isSending, isDateValid, onPay }) {
  const { t } = useLocale();
  const { step, openSignIn, openPaymentProfile, reloadCard } = checkoutStep;

  if (isSending) return <Button label={t('checkout.processing')} isLoading />;
  if (step === 'signIn') return <Button label={t('checkout.signIn')} onPress={openSignIn} />;
  if (step === 'addCard') {
    return <Button label={t('checkout.addCard')} icon="card" onPress={openPaymentProfile} />;
  }
  return (
    <>
      <OfflineBanner message={t('checkout.offline')} />
      {step === 'replaceCard' && (
        <Notice tone="danger" title={t('errors.card_expired')} onPress={openPaymentProfile} />
      )}
      {step === 'reloadCard' && (
        <Notice tone="danger" title={t('checkout.cardLoadFailed')} onPress={reloadCard} />
      )}
      <Button
        label={t('checkout.pay', { amount: formatYen(totalJpy) })}
        icon="lock-closed"
        isLoading={step === 'loadCard'}
        disabled={step !== 'pay' || !isDateValid}
        onPress={onPay}
      />
    </>
  );
}
