import { useEffect } from 'react';

import { useSession } from './useSession';
import { useShuttleBookings } from './useShuttleBookings';
import { useDependencies } from '../context/DependenciesContext';

const REMINDER_ID_PREFIX = 'shuttle:';

export function getShuttleReminderId(booking) {
  return REMINDER_ID_PREFIX + booking.id;
}

/** Removes a pickup reminder once its booking is no longer confirmed, or its user signs out. */
export function useShuttleReminderCleanup() {
  const { stores } = useDependencies();
  const { user } = useSession();
  const bookings = useShuttleBookings().data;
  const isLoading = user !== null && bookings === undefined;

  useEffect(() => {
    if (isLoading) return;
    const { reminders, removeReminder } = stores.reminder.getState();
    const currentIds = (bookings ?? [])
      .filter(({ status }) => status === 'confirmed')
      .map(getShuttleReminderId);
    for (const id of Object.keys(reminders)) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !currentIds.includes(id)) removeReminder(id);
    }
  }, [bookings, isLoading, stores]);
}
