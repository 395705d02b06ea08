import { useQuery } from '@tanstack/react-query';

import { createLegStatusesQuery, hasExpiredDelays } from './realtimeQueries';
import { useConnectivity } from './useConnectivity';
import { useIsVisible } from './useIsVisible';
import { useSavedTrip } from './useSavedTrips';
import { useDependencies } from '../context/DependenciesContext';
import { applyTripStatuses, removeTripDelays } from '../utils/trip';

/**
 * Returns `trip` with its legs' current statuses, or with scheduled times when `isLive` is false.
 *
 * @param {import('../utils/trip').Trip} trip
 */
export function useLiveTrip(trip) {
  const { api } = useDependencies();
  const { isOffline } = useConnectivity();
  const isSaved = useSavedTrip(trip.itinerary.id) !== undefined;
  const query = useQuery(createLegStatusesQuery(api, trip, { isEnabled: useIsVisible(), isSaved }));

  const updatedTrip = query.data ? applyTripStatuses(trip, query.data) : trip;
  const isLive = !hasExpiredDelays(query, isOffline);
  return { trip: isLive ? updatedTrip : removeTripDelays(updatedTrip), isLive };
}
