import { useServerClock } from './useServerClock';
import { useSavedTripStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { HOUR_MS } from '../utils/tokyoTime';
import { isTripOver } from '../utils/trip';
import { getTripReminderId, TRIP_REMINDER_KINDS } from '../utils/tripReminders';

/** Returns the saved trips that are not over. */
export function useSavedTrips() {
  const nowMs = useServerClock(HOUR_MS);
  return useSavedTripStore((state) => state.trips).filter((trip) => !isTripOver(trip, nowMs));
}

/** @returns {import('../utils/trip').Trip | undefined} */
export function useSavedTrip(tripId) {
  return useSavedTripStore(({ trips }) => trips.find(({ itinerary }) => itinerary.id === tripId));
}

export function useSavedTripActions() {
  const { stores } = useDependencies();
  return {
    saveTrip(trip) {
      stores.savedTrip.getState().saveTrip(trip, stores.clock.getState().getNowMs());
    },

    /** Also removes the trip's reminders, whose link would open nothing. */
    removeTrip(trip) {
      stores.savedTrip.getState().removeTrip(trip.itinerary.id);
      for (const kind of TRIP_REMINDER_KINDS) {
        stores.reminder.getState().removeReminder(getTripReminderId(trip, kind));
      }
    },
  };
}
