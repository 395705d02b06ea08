import { MAX_CACHED_STOP_COUNT } from '../config/departures';

const QUERY_SCOPE = 'departures';

export function getDeparturesQueryKey(stopId) {
  return [QUERY_SCOPE, stopId];
}

/** Removes the departures of all but the most recently updated stops that no screen shows. */
export async function evictOldestDepartures({ queryClient, queryPersister }) {
  const oldestQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_SCOPE], predicate: (query) => query.getObserversCount() === 0 })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_CACHED_STOP_COUNT);

  for (const { queryKey } of oldestQueries) {
    queryClient.removeQueries({ queryKey });
    await queryPersister.removeQueries({ queryKey });
  }
}
