import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActiveItemCard } from './ActiveItemCard';
import { EmptyItemList } from './EmptyItemList';
import { ItemRow } from './ItemRow';
import { SyncNotice } from './SyncNotice';
import { PullToRefresh } from '../../../components/PullToRefresh';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { usePurchasedItems } from '../../../hooks/usePurchasedItems';
import { useSession } from '../../../hooks/useSession';
import { useTicketSync } from '../../../hooks/useTicketSync';
import { spacing } from '../../../styles/spacing';
import { groupItems, isPastItem } from '../../../utils/purchasedItems';
import { PurchaseNotice } from '../PurchaseNotice';

/** @param {{ segment: 'passes' | 'past' }} props */
export function ItemList({ segment }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { refetch } = useTicketSync();
  const { active, upcoming, past } = groupItems(usePurchasedItems());
  const groups = segment === 'past' ? past : [...active, ...upcoming];

  function getHeading(group) {
    if (isPastItem(group)) return formatDate(group.firstDate, 'monthYear');
    return t(`ticketList.headings.${group.status}`);
  }

  function renderGroup({ item: group, index }) {
    const heading = getHeading(group);
    const isFirstOfSection = index === 0 || heading !== getHeading(groups[index - 1]);
    const GroupCard = group.status === 'active' ? ActiveItemCard : ItemRow;
    return (
      <View style={styles.group}>
        {isFirstOfSection && <SectionLabel style={styles.heading}>{heading}</SectionLabel>}
        <GroupCard
          group={group}
          onPress={() => navigation.navigate('TicketDisplay', { itemId: group.id })}
        />
      </View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={groups}
      renderItem={renderGroup}
      ListHeaderComponent={
        <View style={styles.notices}>
          <SyncNotice />
          <PurchaseNotice />
        </View>
      }
      ListEmptyComponent={<EmptyItemList segment={segment} />}
      refreshControl={isSignedIn ? <PullToRefresh onRefresh={refetch} /> : undefined}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.screen, paddingTop: spacing.medium },
  notices: { gap: spacing.small },
  group: { gap: spacing.medium, marginBottom: spacing.medium },
  heading: { marginTop: spacing.medium },
});
