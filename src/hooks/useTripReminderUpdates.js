import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { createLegStatusesQuery } from './realtimeQueries';
import { useReminderStore, useSavedTripStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { useLocale } from '../context/useLocale';
import { applyTripStatuses } from '../utils/trip';
import { createTripReminder, getTripReminderId, TRIP_REMINDER_KINDS } from '../utils/tripReminders';

/** While the app is open, a saved trip's reminder moves with a delay and ends with a cancellation. */
export function useTripReminderUpdates() {
  const { api } = useDependencies();
  const locale = useLocale();
  const { reminders, setReminder, removeReminder } = useReminderStore((state) => state);
  const savedTrips = useSavedTripStore((state) => state.trips);

  const listEnabledKinds = (trip) =>
    TRIP_REMINDER_KINDS.filter((kind) => getTripReminderId(trip, kind) in reminders);
  const trips = savedTrips.filter((trip) => listEnabledKinds(trip).length > 0);
  const statusLists = useQueries({
    queries: trips.map((trip) =>
      createLegStatusesQuery(api, trip, { isEnabled: true, isSaved: true }),
    ),
    combine: (queries) => queries.map(({ data }) => data),
  });

  const updateReminders = useEffectEvent((tripIndex, statuses) => {
    const trip = applyTripStatuses(trips[tripIndex], statuses);
    for (const kind of listEnabledKinds(trip)) {
      const reminder = createTripReminder(trip, kind, locale);
      if (reminder) setReminder(reminder);
      else removeReminder(getTripReminderId(trip, kind));
    }
  });

  useEffect(() => {
    statusLists.forEach((statuses, tripIndex) => {
      if (statuses) updateReminders(tripIndex, statuses);
    });
  }, [statusLists, locale]);
}
