import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { QUERY_CACHE_MAX_AGE_MS, QUERY_STALE_TIME_MS } from '../config/api';

const STORAGE_KEY_PREFIX = 'kinme.query';

/** The first element of the key of every query that sign-out must remove. */
export const USER_QUERY_SCOPE = 'user';

/**
 * Creates the query client. A query with `meta: { persist: true }` is also kept in `storage`, under
 * its own key: Android limits the size of one entry, and a corrupt entry then loses one query only.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 */
export function createPersistedQueryClient(storage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once with the code `offline`; it is not paused.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: QUERY_STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function listEntries() {
    const keys = await storage.getAllKeys();
    return storage.multiGet(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
  }

  const queryPersister = experimental_createQueryPersister({
    prefix: STORAGE_KEY_PREFIX,
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    storage: { ...storage, entries: listEntries },
  });

  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.meta?.persist) queryPersister.persistQuery(query);
  });

  return { queryClient, queryPersister };
}
