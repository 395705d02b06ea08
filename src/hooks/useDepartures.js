import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectivity } from './useConnectivity';
import { useIsVisible } from './useIsVisible';
import { useServerClock } from './useServerClock';
import { useClockStore } from './useStores';
import { DEPARTURE_REFRESH_INTERVAL_MS, LIVE_DEPARTURES_MAX_AGE_MS } from '../config/departures';
import { useDependencies } from '../context/DependenciesContext';
import { evictOldestDepartures, getDeparturesQueryKey } from '../services/departureCache';
import { listDepartures } from '../services/stopService';
import { listUpcomingDepartures } from '../utils/departures';
import { SECOND_MS } from '../utils/tokyoTime';

const CLOCK_RESOLUTION_MS = 5_000;

/**
 * A stop's departures, refreshed while the screen is visible. Unless `isLive`, `departures` holds
 * scheduled times only.
 */
export function useDepartures(stopId) {
  const dependencies = useDependencies();
  const { isOffline } = useConnectivity();
  const nowMs = useServerClock(CLOCK_RESOLUTION_MS);
  const clockOffsetMs = useClockStore((state) => state.offsetMs);

  const query = useQuery({
    queryKey: getDeparturesQueryKey(stopId),
    queryFn: () => listDepartures(dependencies.api, stopId),
    enabled: useIsVisible(),
    refetchInterval: DEPARTURE_REFRESH_INTERVAL_MS,
    meta: { persist: true },
  });
  useEffect(() => {
    evictOldestDepartures(dependencies);
  }, [dependencies]);

  // The age is negative after the phone's clock is set back.
  const ageMs = Math.abs(nowMs - clockOffsetMs - query.dataUpdatedAt);
  const isLive = !isOffline && ageMs <= LIVE_DEPARTURES_MAX_AGE_MS;
  const departures = listUpcomingDepartures(query.data?.items ?? [], nowMs, { isLive });
  return { query, departures, isLive, ageSec: Math.floor(ageMs / SECOND_MS), nowMs };
}
