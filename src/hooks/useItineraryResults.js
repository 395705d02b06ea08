import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createItinerariesQuery, hasExpiredDelays } from './realtimeQueries';
import { useConnectivity } from './useConnectivity';
import { useIsVisible } from './useIsVisible';
import { useTicketStore } from './useStores';
import { useDependencies } from '../context/DependenciesContext';
import { removeDelays } from '../utils/itineraryRealtime';
import {
  findPageForServiceDate,
  getAdjacentSearchTime,
  listLastReturnSearchTimes,
  mergeItineraries,
} from '../utils/itineraryResults';
import { getItineraryCoverage } from '../utils/passCoverage';

/** @typedef {{ status: 'idle' | 'loading' | 'failed' | 'exhausted', loadPage?: () => void }} Pager */

/**
 * The itineraries of one search, with the earlier and later pages loaded so far. The pages are
 * state, so the caller is remounted for a different `search`.
 *
 * @param {import('../utils/itineraryResults').ItinerarySearch} search
 */
export function useItineraryResults(search) {
  const { api } = useDependencies();
  const { isOffline } = useConnectivity();
  const isVisible = useIsVisible();
  const passes = useTicketStore((state) => state.passes);
  const [pageTimes, setPageTimes] = useState({ earlier: [], later: [] });

  const createQuery = (searchTime) =>
    createItinerariesQuery(api, { ...search, ...searchTime }, { isEnabled: isVisible });
  const query = useQuery(createQuery());
  const pageQueries = {
    earlier: useQueries({ queries: pageTimes.earlier.map(createQuery) }),
    later: useQueries({ queries: pageTimes.later.map(createQuery) }),
  };
  const adjacentQueries = [...pageQueries.earlier, ...pageQueries.later];
  const pages = listPages([query, ...adjacentQueries]);
  const lastReturnPages = listPages(
    useQueries({ queries: listLastReturnSearchTimes(pages).map(createQuery) }),
  );

  function listItineraries(pageQuery) {
    // The server knows the products but not the passes' dates, and results run into later days.
    const items = (pageQuery.data?.items ?? []).filter(
      (itinerary) => !search.productIds || getItineraryCoverage(itinerary, passes) !== 'uncovered',
    );
    return hasExpiredDelays(pageQuery, isOffline) ? items.map(removeDelays) : items;
  }
  const itineraries = mergeItineraries(
    listItineraries(query),
    adjacentQueries.flatMap(listItineraries),
    search.arriveBy,
  );

  /** @returns {Pager | null} */
  function getPager(direction) {
    const nextTime = getAdjacentSearchTime(itineraries, direction);
    if (!nextTime || isOffline) return null;
    const times = pageTimes[direction];
    const lastQuery = pageQueries[direction][times.length - 1];
    if (lastQuery?.isPending) return { status: 'loading' };
    if (lastQuery?.isLoadingError) return { status: 'failed', loadPage: () => lastQuery.refetch() };
    if (times.some(({ timeMs }) => timeMs === nextTime.timeMs)) return { status: 'exhausted' };
    const loadPage = () => setPageTimes({ ...pageTimes, [direction]: [...times, nextTime] });
    return { status: 'idle', loadPage };
  }

  return {
    query,
    itineraries,
    isLive: !hasExpiredDelays(query, isOffline),
    getPager,
    /** Returns the page that holds the last return of `serviceDate`, once it has loaded. */
    getLastReturnPage: (serviceDate) =>
      findPageForServiceDate([...pages, ...lastReturnPages], serviceDate),
  };
}

function listPages(queries) {
  return queries.map(({ data }) => data).filter(Boolean);
}
