import { StyleSheet, View } from 'react-native';

import { BookingStatusTag } from './BookingStatusTag';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { colors } from '../../styles/colors';
import { joinParts } from '../../utils/joinParts';
import {
  formatPickupWindow,
  getBookingStatus,
  getPickupTime,
  isBookingHeld,
} from '../../utils/shuttleBooking';
import { formatTime, getTokyoDate, isPhoneOnTokyoTime } from '../../utils/tokyoTime';

/** A booking's status and time, and the reason for a status that needs one. */
export function BookingSummary({ booking }) {
  const { t, formatRelativeDate } = useLocale();
  const nowMs = useServerClock();
  const status = getBookingStatus(booking, nowMs);
  const day = formatRelativeDate(getTokyoDate(getPickupTime(booking)), getTokyoDate(nowMs));

  return (
    <>
      <Row isSpread canWrap>
        <BookingStatusTag status={status} />
        <Caption>
          {joinParts(
            t('shuttle.freeRide'),
            t('shuttle.passengerCount', { count: booking.passengers }),
          )}
        </Caption>
      </Row>
      <View accessible style={styles.time}>
        <AppText variant="sectionLabel" color={colors.foregroundSecondary}>
          {joinParts(
            t(booking.pickupWindowStart ? 'shuttle.pickupOn' : 'shuttle.requestedFor', { day }),
            !isPhoneOnTokyoTime(nowMs) && t('common.japanTime'),
          )}
        </AppText>
        <AppText
          variant="display"
          color={isBookingHeld(booking, nowMs) ? colors.foreground : colors.foregroundTertiary}
          isTabular
        >
          {formatPickupWindow(booking)}
        </AppText>
      </View>
      <StatusNotice booking={booking} status={status} />
    </>
  );
}

function StatusNotice({ booking, status }) {
  const { t } = useLocale();
  switch (status) {
    case 'pending':
      return (
        <Notice
          icon="search"
          title={t('shuttle.pendingTitle')}
          message={t('shuttle.pendingMessage')}
        />
      );
    case 'rejected':
      return <Notice tone="danger" title={t(`shuttle.rejectReasons.${booking.rejectReason}`)} />;
    case 'cancelled':
      return (
        <Notice
          tone={booking.cancelReason === 'visitor' ? 'info' : 'warning'}
          title={t(`shuttle.cancelReasons.${booking.cancelReason}`)}
          message={booking.cancelNote}
        />
      );
    default:
      return booking.pickedUpAt ? (
        <Notice
          tone="success"
          title={t('shuttle.pickedUpAt', { time: formatTime(booking.pickedUpAt) })}
        />
      ) : null;
  }
}

const styles = StyleSheet.create({
  time: { gap: 2 },
});
