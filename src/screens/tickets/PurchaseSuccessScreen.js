import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ItemThumbnail } from './ItemThumbnail';
import { MissingItem } from './MissingItem';
import { useItemText } from './useItemText';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TextButton } from '../../components/TextButton';
import { useIsCompact } from '../../components/useIsCompact';
import { useLocale } from '../../context/useLocale';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useStoredOrder } from '../../hooks/useStoredOrder';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { formatYen } from '../../utils/formatYen';
import { joinParts } from '../../utils/joinParts';

const AUTO_OPEN_DELAY_MS = 2_000;

export function PurchaseSuccessScreen({ navigation, route }) {
  const { t, localize } = useLocale();
  const { formatDates, formatRefundDeadline } = useItemText();
  const isVisible = useIsVisible();
  const isCompact = useIsCompact();
  const { items, invoice, totalJpy } = useStoredOrder(route.params.orderId);
  const [item] = items;
  const itemId = item?.id;
  const isActive = item?.status === 'active';

  const showItem = useCallback(
    () => navigation.replace('TicketDisplay', { itemId, isNewPurchase: true }),
    [navigation, itemId],
  );

  // The buyer of an active item may be standing at the gate, so it opens without another tap.
  useEffect(() => {
    if (!isActive || !isVisible) return undefined;
    const timeoutId = setTimeout(showItem, AUTO_OPEN_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive, isVisible, showItem]);

  if (!item) return <MissingItem />;
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="checkmark"
          color={colors.success}
          illustration={
            isCompact ? <IconTile icon="checkmark" color={colors.success} size={64} /> : undefined
          }
          title={t('purchase.complete')}
          message={t(`purchase.successMessage.${item.kind}`, {
            amount: formatYen(totalJpy),
            count: items.length,
          })}
        >
          <RowGroup style={styles.order}>
            <ListRow
              leading={<ItemThumbnail area={item.area} poiId={item.poiId} size={38} />}
              title={localize(item.name)}
              subtitle={joinParts(
                formatDates(item),
                t(`ticketList.count.${item.kind}`, { count: items.length }),
              )}
            />
            {invoice && (
              <ListRow
                icon="receipt"
                title={t('invoices.kinds.invoice')}
                subtitle={t('invoices.number', { number: invoice.number })}
                onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
              />
            )}
          </RowGroup>
          {item.status === 'upcoming' && (
            <Caption align="center">{formatRefundDeadline(item)}</Caption>
          )}
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t(`ticketList.show.${item.kind}`)} icon="qr-code" onPress={showItem} />
        <TextButton
          label={t('common.done')}
          color={colors.foreground}
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  order: { alignSelf: 'stretch', marginTop: spacing.large, marginBottom: spacing.tiny },
});
