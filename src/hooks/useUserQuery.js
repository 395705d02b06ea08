import { useQuery } from '@tanstack/react-query';

import { useSession } from './useSession';
import { USER_QUERY_SCOPE } from '../services/queryClient';

/** Returns the full cache key of the current user's query `queryKey`. */
export function useUserQueryKey(queryKey) {
  const { user } = useSession();
  return [USER_QUERY_SCOPE, user?.id, ...queryKey];
}

/**
 * A query that needs the bearer token. It runs only while signed in, and sign-out removes it.
 *
 * @param {import('@tanstack/react-query').UseQueryOptions} options
 */
export function useUserQuery({ queryKey, enabled = true, ...options }) {
  const { isSignedIn } = useSession();
  return useQuery({
    ...options,
    queryKey: useUserQueryKey(queryKey),
    enabled: isSignedIn && enabled,
  });
}
