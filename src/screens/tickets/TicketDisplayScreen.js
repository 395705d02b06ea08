import { StyleSheet, View } from 'react-native';

import { ItemFootnote } from './display/ItemFootnote';
import { ItemInfoButton } from './display/ItemInfoButton';
import { ItemPager } from './display/ItemPager';
import { RedemptionFooter } from './display/RedemptionFooter';
import { RefundFooter } from './display/RefundFooter';
import { MissingItem } from './MissingItem';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocale } from '../../context/useLocale';
import { usePresentationMode } from '../../hooks/usePresentationMode';
import { usePurchasedItems } from '../../hooks/usePurchasedItems';
import { useStoredOrder } from '../../hooks/useStoredOrder';

/** Draws from ticketStore alone, and opens no other route, so a pass shows whatever else fails. */
export function TicketDisplayScreen({ navigation, route }) {
  const { t } = useLocale();
  const { itemId, isNewPurchase } = route.params;
  const item = usePurchasedItems().find(({ id }) => id === itemId);
  const { items, totalJpy, refundStatus } = useStoredOrder(item?.orderId);
  usePresentationMode(items);
  if (!item) return <MissingItem />;

  const isActive = item.status === 'active';

  return (
    <Screen>
      <ScreenHeader
        title={isActive ? t('ticketDisplay.showToStaff') : t(`ticketDisplay.title.${item.kind}`)}
        subtitle={isActive ? t('ticketDisplay.showToStaffSubtitle') : undefined}
        action={<ItemInfoButton item={item} />}
      />
      <ScreenContent contentContainerStyle={styles.content}>
        <ItemPager
          items={items}
          selectedId={item.id}
          onSelect={(id) => navigation.setParams({ itemId: id })}
        />
        <ItemFootnote item={item} paidJpy={isNewPurchase ? totalJpy : undefined} />
      </ScreenContent>
      <View key={item.id}>
        <RefundFooter item={item} itemCount={items.length} refundStatus={refundStatus} />
        {item.kind === 'ticket' && isActive && (
          <RedemptionFooter ticket={item} orderItems={items} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
