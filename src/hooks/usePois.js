import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getPhotoUrl, getPoi, listPois } from '../services/poiService';

const POIS_QUERY_KEY = ['pois'];

/** The query whose data is the array of every point of interest. */
export function usePois() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: POIS_QUERY_KEY,
    queryFn: () => listPois(api),
    meta: { persist: true },
  });
}

/** The query of one point of interest. It starts from the cached layer, and is idle without an id. */
export function usePoi(poiId) {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['poi', poiId],
    queryFn: () => getPoi(api, poiId),
    enabled: Boolean(poiId),
    initialData: () => queryClient.getQueryData(POIS_QUERY_KEY)?.find(({ id }) => id === poiId),
    initialDataUpdatedAt: () => queryClient.getQueryState(POIS_QUERY_KEY)?.dataUpdatedAt,
    meta: { persist: true },
  });
}

/** Returns a photo's address, or undefined without an id. */
export function usePhotoUrl(photoId) {
  const { api } = useDependencies();
  return photoId && getPhotoUrl(api, photoId);
}
