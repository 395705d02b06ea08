import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsVisible } from './useIsVisible';
import { useDependencies } from '../context/DependenciesContext';
import { listAlerts } from '../services/alertService';
import { MINUTE_MS } from '../utils/tokyoTime';

/**
 * Returns every current and future alert. While the screen is visible they refresh each minute, and
 * at once when one of `expectedIds` is missing.
 */
export function useAlerts(expectedIds) {
  const { api } = useDependencies();
  const isVisible = useIsVisible();
  const { data: alerts = [], refetch } = useQuery({
    queryKey: ['alerts'],
    queryFn: () => listAlerts(api),
    enabled: isVisible,
    refetchInterval: MINUTE_MS,
    meta: { persist: true },
  });

  const hasMissingAlert = expectedIds.some((id) => !alerts.some((alert) => alert.id === id));
  useEffect(() => {
    if (hasMissingAlert && isVisible) refetch({ cancelRefetch: false });
  }, [hasMissingAlert, isVisible, refetch]);

  return alerts;
}
