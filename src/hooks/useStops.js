import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { listStops } from '../services/stopService';
import { HOUR_MS } from '../utils/tokyoTime';

/** The query of every stop. Stops rarely move, and a large feed's stops are a large download. */
export function useStops() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['stops'],
    queryFn: () => listStops(api),
    staleTime: HOUR_MS,
    meta: { persist: true },
  });
}
