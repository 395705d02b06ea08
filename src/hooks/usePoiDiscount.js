import { useUserQuery } from './useUserQuery';
import { useDependencies } from '../context/DependenciesContext';
import { getPoiDiscount } from '../services/poiService';

/** The query of an offer's code. It is kept until sign-out, for venues without a signal. */
export function usePoiDiscount(poiId) {
  const { api } = useDependencies();
  return useUserQuery({
    queryKey: ['poiDiscount', poiId],
    queryFn: () => getPoiDiscount(api, poiId),
    meta: { persist: true },
  });
}
