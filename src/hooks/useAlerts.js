import { useQuery } from '@tanstack/react-query';

import { useIsVisible } from './useIsVisible';
import { useDependencies } from '../context/DependenciesContext';
import { listAlerts } from '../services/alertService';
import { MINUTE_MS } from '../utils/tokyoTime';

/** The query of every current and future alert. It refreshes while the screen is visible. */
export function useAlerts() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['alerts'],
    queryFn: () => listAlerts(api),
    enabled: useIsVisible(),
    refetchInterval: MINUTE_MS,
    meta: { persist: true },
  });
}
