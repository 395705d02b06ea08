import { sendPurchase, usePurchase } from './usePurchase';
import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';

const RECOVERY_INTERVAL_MS = 3_000;

/** Repeats a purchase whose outcome is unknown, under the same key, until the result is definite. */
export function useOrderRecovery() {
  const { api, stores } = useDependencies();
  const { purchase, isChecking } = usePurchase();
  useUserQuery({
    queryKey: ['orderRecovery', purchase?.idempotencyKey],
    queryFn: () => sendPurchase(api, stores, purchase, { isFirstAttempt: false }),
    enabled: isChecking,
    staleTime: 0,
    refetchInterval: RECOVERY_INTERVAL_MS,
  });
}
