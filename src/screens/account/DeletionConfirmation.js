import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useServerClock } from '../../hooks/useServerClock';
import { useShuttleBookings } from '../../hooks/useShuttleBookings';
import { useTicketStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { joinParts } from '../../utils/joinParts';
import { formatPickupWindow, getPickupTime, isBookingHeld } from '../../utils/shuttleBooking';
import { getTicketStatus } from '../../utils/ticketStatus';
import { getTokyoDate } from '../../utils/tokyoTime';
import { OfflineBanner } from '../shared/OfflineBanner';

/** Says what a deletion removes and keeps, lists what would be lost, and asks once more. */
export function DeletionConfirmation({ deletion }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <OfflineBanner />
      <RowGroup>
        <ListRow
          icon="trash"
          iconColor={colors.danger}
          title={t('deleteAccount.removedTitle')}
          subtitle={t('deleteAccount.removedMessage')}
        />
        <ListRow
          icon="receipt"
          title={t('deleteAccount.keptTitle')}
          subtitle={t('deleteAccount.keptMessage')}
        />
      </RowGroup>
      <LostItems />
      <Button
        label={t('deleteAccount.action')}
        variant="danger"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        error={deletion.error}
        action={{
          label: t('deleteAccount.confirm'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(),
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function LostItems() {
  const { t, localize, formatDate } = useLocale();
  const nowMs = useServerClock();
  const tickets = useTicketStore((state) => state.tickets).filter(
    (ticket) => getTicketStatus(ticket, nowMs) === 'valid',
  );
  const bookings =
    useShuttleBookings().data?.filter((booking) => isBookingHeld(booking, nowMs)) ?? [];
  if (tickets.length + bookings.length === 0) return null;

  return (
    <>
      <SectionLabel style={styles.label}>{t('deleteAccount.lostItems')}</SectionLabel>
      <RowGroup>
        {tickets.map((ticket) => (
          <ListRow
            key={ticket.id}
            icon="ticket"
            title={localize(ticket.poiName)}
            subtitle={joinParts(
              formatDate(ticket.visitDate, 'withWeekday'),
              t('deleteAccount.notRefunded'),
            )}
          />
        ))}
        {bookings.map((booking) => (
          <ListRow
            key={booking.id}
            icon="car"
            iconColor={colors.shuttle}
            title={t('shuttle.rideTo', { place: booking.dropoff.label })}
            subtitle={joinParts(
              formatDate(getTokyoDate(getPickupTime(booking)), 'withWeekday'),
              formatPickupWindow(booking),
            )}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.small },
  button: { marginTop: 'auto' },
});
