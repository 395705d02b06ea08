import { pointAppearances } from './pointAppearances';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { PICKUP_REMINDER_LEAD_MIN } from '../../config/shuttleLimits';
import { useLocale } from '../../context/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServerClock } from '../../hooks/useServerClock';
import { getShuttleReminderId } from '../../hooks/useShuttleReminderCleanup';
import { colors } from '../../styles/colors';
import { joinParts } from '../../utils/joinParts';
import { createPhoneUrl } from '../../utils/phoneUrl';
import {
  formatPickupWindow,
  getBookingStatus,
  getPickupReminderTime,
  getPointName,
} from '../../utils/shuttleBooking';
import { formatTime } from '../../utils/tokyoTime';
import { ReminderRow } from '../shared/ReminderRow';

/** The vehicle with the operator's phone number, both ends of the ride, and the reminder. */
export function BookingFacts({ booking, phone }) {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const nowMs = useServerClock();
  const isConfirmed = getBookingStatus(booking, nowMs) === 'confirmed';
  const reminderTimeMs = getPickupReminderTime(booking);
  const callButton = phone ? (
    <IconButton
      icon="call-outline"
      label={t('shuttle.call', { phone })}
      onPress={() => openUrl(createPhoneUrl(phone))}
    />
  ) : null;
  const dropoffEstimate =
    isConfirmed &&
    booking.estimatedDropoffTime &&
    t('shuttle.about', { time: formatTime(booking.estimatedDropoffTime) });

  return (
    <RowGroup>
      {isConfirmed && (
        <ListRow
          icon="car"
          iconColor={colors.shuttle}
          overline={joinParts(t('shuttle.vehicle'), phone)}
          title={booking.vehicleLabel}
          trailing={callButton}
        />
      )}
      <PointRow field="pickup" point={booking.pickup} />
      <PointRow field="dropoff" point={booking.dropoff} detail={dropoffEstimate} />
      {!isConfirmed && callButton && (
        <ListRow
          icon="headset"
          iconColor={colors.foregroundSecondary}
          overline={t('shuttle.operator')}
          title={phone}
          trailing={callButton}
        />
      )}
      {isConfirmed && reminderTimeMs > nowMs && (
        <ReminderRow
          title={t('shuttle.reminderTitle')}
          subtitle={t('shuttle.reminderSubtitle', { minutes: PICKUP_REMINDER_LEAD_MIN })}
          reminder={{
            id: getShuttleReminderId(booking),
            fireAtMs: reminderTimeMs,
            title: t('shuttle.notificationTitle'),
            body: joinParts(
              formatPickupWindow(booking),
              booking.pickup.label,
              booking.vehicleLabel,
            ),
            url: `kinme://shuttles/${booking.id}`,
          }}
        />
      )}
    </RowGroup>
  );
}

function PointRow({ field, point, detail }) {
  const { t, localize, getSignName } = useLocale();
  const { icon, color } = pointAppearances[field];
  const name = getPointName(point);
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      overline={joinParts(t(`shuttle.${field}`), detail, getSignName(name))}
      title={localize(name)}
    />
  );
}
