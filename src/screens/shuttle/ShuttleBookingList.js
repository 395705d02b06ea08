import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { BookingCard } from './BookingCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryContent } from '../../components/QueryContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import { useLocale } from '../../context/useLocale';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServerClock } from '../../hooks/useServerClock';
import { useSession } from '../../hooks/useSession';
import { useShuttleBookings } from '../../hooks/useShuttleBookings';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { partitionBookings } from '../../utils/shuttleBooking';
import { OfflineBanner } from '../shared/OfflineBanner';

/** The body of the Tickets tab's Shuttles segment. */
export function ShuttleBookingList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const nowMs = useServerClock();
  const bookingsQuery = useShuttleBookings({ isPolling: useIsVisible() });
  const contentPadding = useContentPadding();
  const { held, past } = partitionBookings(bookingsQuery.data ?? [], nowMs);
  const bookings = [...held, ...past];
  const bookAction = {
    label: t('shuttle.book'),
    icon: 'car',
    onPress: () => navigation.navigate('ShuttleBooking'),
  };

  function renderEmptyList() {
    const emptyState = (
      <EmptyState
        icon="car"
        color={colors.shuttle}
        title={t('shuttle.emptyTitle')}
        message={t('shuttle.emptyMessage')}
        action={bookAction}
      />
    );
    if (!isSignedIn) return emptyState;
    return (
      <QueryContent
        query={bookingsQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={sizes.primaryButton} radius={radii.button} />
            <SkeletonBlock width={120} height={16} />
            <SkeletonBlock height={106} radius={radii.card} />
            <SkeletonBlock height={106} radius={radii.card} />
          </Skeleton>
        }
      >
        {() => emptyState}
      </QueryContent>
    );
  }

  function renderBooking({ item: booking }) {
    return (
      <View style={styles.group}>
        {booking === held[0] && (
          <SectionLabel style={styles.label}>{t('shuttle.upcomingRides')}</SectionLabel>
        )}
        {booking === past[0] && (
          <SectionLabel style={styles.label}>{t('shuttle.earlierRides')}</SectionLabel>
        )}
        <BookingCard booking={booking} nowMs={nowMs} />
      </View>
    );
  }

  return (
    <FlatList
      data={bookings}
      renderItem={renderBooking}
      ListHeaderComponent={
        bookings.length > 0 && (
          <View style={styles.group}>
            <OfflineBanner savedAt={bookingsQuery.dataUpdatedAt} />
            <Button variant="secondary" {...bookAction} />
          </View>
        )
      }
      ListEmptyComponent={renderEmptyList()}
      refreshControl={isSignedIn ? <PullToRefresh onRefresh={bookingsQuery.refetch} /> : undefined}
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, paddingTop: spacing.large },
  group: { gap: spacing.medium },
  label: { marginTop: spacing.small },
});
