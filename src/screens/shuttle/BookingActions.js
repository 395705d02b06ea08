import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useServerClock } from '../../hooks/useServerClock';
import { useCancelShuttleBooking, useCreateShuttleBooking } from '../../hooks/useShuttleBookings';
import { joinParts } from '../../utils/joinParts';
import { canCancelBooking, isBookingHeld, toSelectedPlace } from '../../utils/shuttleBooking';
import { formatTime, getTokyoDate, toEpochMs } from '../../utils/tokyoTime';

/** What a visitor can do next with a booking. */
export function BookingActions({ booking }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const nowMs = useServerClock();
  if (canCancelBooking(booking, nowMs)) return <CancelAction booking={booking} />;
  if (isBookingHeld(booking, nowMs)) return null;

  const hasAlternative =
    booking.alternativeTime !== undefined && toEpochMs(booking.alternativeTime) > nowMs;
  const openFilledForm = () =>
    navigation.replace('ShuttleBooking', {
      pickup: toSelectedPlace(booking.pickup),
      dropoff: toSelectedPlace(booking.dropoff),
      passengers: booking.passengers,
    });

  return (
    <>
      {hasAlternative && <AlternativeTimeAction booking={booking} today={getTokyoDate(nowMs)} />}
      <Button
        label={t(booking.status === 'rejected' ? 'shuttle.chooseAnotherTime' : 'shuttle.bookAgain')}
        variant="secondary"
        onPress={openFilledForm}
      />
    </>
  );
}

function AlternativeTimeAction({ booking, today }) {
  const { t, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const creation = useCreateShuttleBooking();
  const { pickup, dropoff, passengers, alternativeTime } = booking;
  const date = getTokyoDate(alternativeTime);
  const otherDay = date !== getTokyoDate(booking.requestedTime) && formatRelativeDate(date, today);

  function bookAlternative() {
    creation.mutate(
      { pickup, dropoff, passengers, requestedTime: alternativeTime },
      { onSuccess: ({ id }) => navigation.setParams({ bookingId: id }) },
    );
  }

  return (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        label={t('shuttle.bookAlternative', {
          time: joinParts(otherDay, formatTime(alternativeTime)),
        })}
        disabled={isOffline}
        isLoading={creation.isPending}
        onPress={bookAlternative}
      />
    </>
  );
}

function CancelAction({ booking }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const cancellation = useCancelShuttleBooking();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('shuttle.cancel')}
        variant="danger"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Caption align="center">
        {t(isOffline ? 'shuttle.cancelOffline' : 'shuttle.cancelHint')}
      </Caption>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('shuttle.cancelTitle')}
        message={t('shuttle.cancelMessage')}
        error={cancellation.error}
        action={{
          label: t('shuttle.confirmCancel'),
          variant: 'danger',
          isLoading: cancellation.isPending,
          onPress: () => cancellation.mutate(booking.id),
        }}
        cancelLabel={t('shuttle.keep')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
