import { useSessionStore } from './useStores';

/** `user` outlives an expired token, so requests depend on `isSignedIn`. */
export function useSession() {
  const user = useSessionStore((state) => state.user);
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return { user, isSignedIn, isExpired: user !== null && !isSignedIn };
}
