import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import { useLocale } from '../../context/useLocale';
import { useSession } from '../../hooks/useSession';
import { useTicketStore } from '../../hooks/useStores';
import { useTicketSync } from '../../hooks/useTicketSync';
import { radii, spacing } from '../../styles/spacing';
import { groupInvoicesByMonth } from '../../utils/invoiceMonths';
import { OfflineBanner } from '../shared/OfflineBanner';
import { InvoiceMonthSection } from './invoices/InvoiceMonthSection';
import { SpendingSummary } from './invoices/SpendingSummary';

export function InvoicesScreen({ navigation }) {
  const { t } = useLocale();
  const { isSignedIn } = useSession();
  const sync = useTicketSync();
  const syncedAt = useTicketStore((state) => state.syncedAt);
  const months = groupInvoicesByMonth(useTicketStore((state) => state.invoices));
  const contentPadding = useContentPadding();

  function renderEmptyList() {
    if (syncedAt === null && sync.isError)
      return <ErrorState error={sync.error} onRetry={sync.refetch} />;
    if (syncedAt === null && sync.isFetching) {
      return (
        <Skeleton>
          <SkeletonBlock height={144} radius={radii.card} />
          <SkeletonRows rowCount={4} />
        </Skeleton>
      );
    }
    return (
      <EmptyState
        icon="receipt"
        title={t('invoices.emptyTitle')}
        message={t('invoices.emptyMessage')}
        action={{
          label: t('ticketList.browsePasses'),
          onPress: () => navigation.navigate('PassCatalogue'),
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('invoices.title')} />
      <FlatList
        data={months}
        keyExtractor={(month) => month.firstDate}
        renderItem={({ item }) => <InvoiceMonthSection month={item} />}
        ListHeaderComponent={
          months.length > 0 && (
            <View style={styles.header}>
              <OfflineBanner savedAt={syncedAt} />
              <SpendingSummary month={months[0]} />
            </View>
          )
        }
        ListEmptyComponent={renderEmptyList()}
        refreshControl={isSignedIn ? <PullToRefresh onRefresh={sync.refetch} /> : undefined}
        contentContainerStyle={[styles.content, contentPadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.medium, paddingTop: spacing.tiny },
});
