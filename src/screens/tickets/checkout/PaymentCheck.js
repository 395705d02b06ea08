import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenContent } from '../../../components/ScreenContent';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Spinner } from '../../../components/Spinner';
import { useLocale } from '../../../context/useLocale';
import { usePurchase } from '../../../hooks/usePurchase';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** Replaces the form while a payment's outcome is unknown, so that it cannot be made twice. */
export function PaymentCheck({ checkoutStep: { step, openSignIn } }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const { name, request } = usePurchase().purchase;
  const title = t('purchase.checking');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenContent>
        <OfflineBanner message={t('purchase.resumesOnline')} />
        {step === 'signIn' && (
          <Notice tone="warning" title={t('purchase.resumesSignedIn')} onPress={openSignIn} />
        )}
        <EmptyState icon="hourglass" title={title} message={t('purchase.checkingMessage')}>
          <RowGroup style={styles.order}>
            <ListRow
              title={t('checkout.line', { quantity: request.quantity, name: localize(name) })}
              subtitle={formatYen(request.expectedTotalJpy)}
              trailing={<Spinner />}
            />
          </RowGroup>
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('purchase.goToTickets')}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Tickets', params: { segment: 'passes' } })
          }
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  order: { alignSelf: 'stretch', marginTop: spacing.large },
});
