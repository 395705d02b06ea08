import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { createLegStatusesQuery, hasExpiredDelays } from './realtimeQueries';
import { useConnectivity } from './useConnectivity';
import { useClockStore, useReminderStore, useSavedTripStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { useLocale } from '../context/useLocale';
import { applyTripStatuses, removeTripDelays } from '../utils/trip';
import { createTripReminder, getTripReminderId, TRIP_REMINDER_KINDS } from '../utils/tripReminders';

/** While the app is open, a saved trip's reminder moves with a delay and ends with a cancellation. */
export function useTripReminderUpdates() {
  const { api } = useDependencies();
  const locale = useLocale();
  const { isOffline } = useConnectivity();
  const getNowMs = useClockStore((state) => state.getNowMs);
  const { reminders, updateReminder, removeReminder } = useReminderStore((state) => state);
  const savedTrips = useSavedTripStore((state) => state.trips);

  const listEnabledKinds = (trip) =>
    TRIP_REMINDER_KINDS.filter((kind) => getTripReminderId(trip, kind) in reminders);
  const trips = savedTrips.filter((trip) => listEnabledKinds(trip).length > 0);
  const statusResults = useQueries({
    queries: trips.map((trip) =>
      createLegStatusesQuery(api, trip, { isEnabled: true, isSaved: true }),
    ),
    combine: (queries) =>
      queries.map((query) => ({
        statuses: query.data,
        isLive: !hasExpiredDelays(query, isOffline),
      })),
  });

  const updateReminders = useEffectEvent((tripIndex, { statuses, isLive }) => {
    const updatedTrip = applyTripStatuses(trips[tripIndex], statuses);
    const trip = isLive ? updatedTrip : removeTripDelays(updatedTrip);
    for (const kind of listEnabledKinds(trip)) {
      const reminder = createTripReminder(trip, kind, locale);
      if (reminder) updateReminder(reminder, getNowMs());
      else removeReminder(getTripReminderId(trip, kind));
    }
  });

  useEffect(() => {
    statusResults.forEach((result, tripIndex) => {
      if (result.statuses) updateReminders(tripIndex, result);
    });
  }, [statusResults, locale]);
}
