import { ITINERARY_REFRESH_INTERVAL_MS, REALTIME_MAX_AGE_MS } from '../config/planning';
import { findItineraries, listLegStatuses } from '../services/itineraryService';
import { listTripLegIds } from '../utils/trip';

// A query becomes stale when its delays expire.
const realtimeOptions = {
  staleTime: REALTIME_MAX_AGE_MS,
  refetchInterval: ITINERARY_REFRESH_INTERVAL_MS,
  refetchOnMount: 'always',
  refetchOnReconnect: 'always',
  gcTime: 0,
};

/** @param {import('../utils/itineraryResults').ItinerarySearch} search */
export function createItinerariesQuery(api, search, { isEnabled }) {
  return {
    ...realtimeOptions,
    queryKey: ['itineraries', search],
    queryFn: () => findItineraries(api, search),
    enabled: isEnabled,
  };
}

/** A saved trip's statuses are persisted, so that a known cancellation shows offline too. */
export function createLegStatusesQuery(api, trip, { isEnabled, isSaved }) {
  const legIds = listTripLegIds(trip);
  return {
    ...realtimeOptions,
    ...(isSaved && { gcTime: Infinity, meta: { persist: true } }),
    queryKey: ['legStatuses', legIds],
    queryFn: () => listLegStatuses(api, legIds),
    enabled: isEnabled && legIds.length > 0,
  };
}

/** Returns true when a real-time query's delays must give way to scheduled times. */
export function hasExpiredDelays({ data, isError, isStale }, isOffline) {
  return isOffline || isError || (data !== undefined && isStale);
}
