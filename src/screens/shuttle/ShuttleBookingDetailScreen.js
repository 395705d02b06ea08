import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookingActions } from './BookingActions';
import { BookingFacts } from './BookingFacts';
import { BookingSummary } from './BookingSummary';
import { ShuttleMap } from './ShuttleMap';
import { ShuttleSkeleton } from './ShuttleSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { FloatingHeader } from '../../components/FloatingHeader';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SheetBackground } from '../../components/useSheetProps';
import { useLocale } from '../../context/useLocale';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useSession } from '../../hooks/useSession';
import { useShuttleBookings } from '../../hooks/useShuttleBookings';
import { useShuttleService } from '../../hooks/useShuttleService';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { OfflineBanner } from '../shared/OfflineBanner';

const MAP_HEIGHT_RATIO = 0.36;

export function ShuttleBookingDetailScreen({ route }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const service = useShuttleService().data;
  const bookingsQuery = useShuttleBookings({ isPolling: useIsVisible() });
  const booking = bookingsQuery.data?.find(({ id }) => id === route.params.bookingId);
  if (!booking) return <MissingBooking bookingsQuery={bookingsQuery} />;

  return (
    <Screen isFullBleed>
      <FloatingHeader />
      <View style={{ height: height * MAP_HEIGHT_RATIO }}>
        <ShuttleMap
          zone={service?.zone}
          pickup={booking.pickup}
          dropoff={booking.dropoff}
          padding={{ top: insets.top, bottom: radii.sheet }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.panel}>
        <SheetBackground style={StyleSheet.absoluteFill} />
        <ScreenContent>
          <OfflineBanner savedAt={bookingsQuery.dataUpdatedAt} />
          <BookingSummary booking={booking} />
          <BookingFacts booking={booking} phone={service?.phone} />
          <BookingActions key={booking.id} booking={booking} />
        </ScreenContent>
      </View>
    </Screen>
  );
}

function MissingBooking({ bookingsQuery }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const action = isSignedIn
    ? { label: t('shuttle.book'), onPress: () => navigation.replace('ShuttleBooking') }
    : { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
  const emptyState = (
    <EmptyState
      icon="car"
      color={colors.shuttle}
      title={t('shuttle.missingTitle')}
      message={t('shuttle.missingMessage')}
      action={action}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('shuttle.title')} />
      <ScreenContent>
        {isSignedIn ? (
          <QueryContent query={bookingsQuery} skeleton={<ShuttleSkeleton />}>
            {() => emptyState}
          </QueryContent>
        ) : (
          emptyState
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginTop: -radii.sheet, paddingTop: spacing.screen },
});
