import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getShuttleService } from '../services/shuttleService';

/** A query whose data is the ShuttleService, or null while the operator runs no shuttle. */
export function useShuttleService() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['shuttleService'],
    queryFn: () => getShuttleService(api),
    meta: { persist: true },
  });
}
