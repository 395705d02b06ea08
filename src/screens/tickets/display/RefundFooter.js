import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useRefund } from '../../../hooks/useRefund';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';
import { isRefusal } from '../../../utils/requestOutcome';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { useItemText } from '../useItemText';

/** Offers an upcoming item's refund, and afterwards says whether the money was returned. */
export function RefundFooter({ item, itemCount, refundStatus }) {
  const { t } = useLocale();
  const { formatRefundDeadline } = useItemText();
  const { isOffline } = useConnectivity();
  const refund = useRefund();
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatYen(item.priceJpy);

  if (item.status === 'refunded') {
    return (
      <ScreenFooter>
        <Notice
          tone={refundStatus === 'completed' ? 'success' : 'info'}
          title={t(`refund.${refundStatus}.title`, { amount })}
          message={t(`refund.${refundStatus}.message`)}
        />
      </ScreenFooter>
    );
  }
  if (item.status !== 'upcoming' && refund.isIdle) return null;

  return (
    <ScreenFooter>
      {refund.error ? (
        <RefundFailure error={refund.error} />
      ) : (
        <OfflineBanner message={t('refund.offline')} />
      )}
      <Row gap={spacing.medium}>
        <Caption maxFontSizeMultiplier={1.4} style={styles.deadline}>
          {formatRefundDeadline(item)}
        </Caption>
        <Button
          variant="secondary"
          label={t('refund.start')}
          isLoading={refund.isPending}
          disabled={isOffline || item.status !== 'upcoming'}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`refund.confirmTitle.${item.kind}`)}
        message={t(itemCount > 1 ? 'refund.confirmOneOfMany' : 'refund.confirmMessage', { amount })}
        cancelLabel={t('refund.keep')}
        action={{
          label: t('refund.confirm', { amount }),
          variant: 'danger',
          isLoading: refund.isPending,
          onPress: () => refund.mutate(item, { onSettled: () => setIsConfirming(false) }),
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFooter>
  );
}

function RefundFailure({ error }) {
  const { t } = useLocale();
  if (isRefusal(error)) return <ErrorNotice error={error} message={t('refund.notRefunded')} />;
  return (
    <Notice tone="danger" title={t('refund.unknown.title')} message={t('refund.unknown.message')} />
  );
}

const styles = StyleSheet.create({
  deadline: { flex: 1 },
});
