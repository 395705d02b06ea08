import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { BookingStatusTag } from './BookingStatusTag';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { joinLabelParts, joinParts } from '../../utils/joinParts';
import {
  formatPickupWindow,
  getBookingStatus,
  getPickupTime,
  getPointName,
  isBookingHeld,
} from '../../utils/shuttleBooking';
import { getTokyoDate } from '../../utils/tokyoTime';

/** @param {{ booking: import('../../services/schema').components['schemas']['ShuttleBooking'], nowMs: number }} props */
export function BookingCard({ booking, nowMs }) {
  const { t, localize, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const status = getBookingStatus(booking, nowMs);
  const time = joinParts(
    formatRelativeDate(getTokyoDate(getPickupTime(booking)), getTokyoDate(nowMs)),
    formatPickupWindow(booking),
  );
  const destination = localize(getPointName(booking.dropoff));
  const details = joinParts(
    t('shuttle.from', { place: localize(getPointName(booking.pickup)) }),
    t('shuttle.passengerCount', { count: booking.passengers }),
  );

  return (
    <Card
      aria-label={joinLabelParts(destination, t(`shuttle.statuses.${status}`), time, details)}
      onPress={() => navigation.navigate('ShuttleBookingDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      <Row isSpread canWrap>
        <AppText variant="bodyStrong" isTabular>
          {time}
        </AppText>
        <BookingStatusTag status={status} />
      </Row>
      <ListRow
        icon="car"
        iconColor={isBookingHeld(booking, nowMs) ? colors.shuttle : colors.foregroundSecondary}
        title={destination}
        subtitle={details}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.tiny },
});
