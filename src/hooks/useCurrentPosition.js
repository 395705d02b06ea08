import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { LOCATION_TIMEOUT_MS, REGION_BOUNDS } from '../config/region';
import { useDependencies } from '../context/DependenciesContext';
import { isInsideBounds } from '../utils/geo';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

/** @typedef {'denied' | 'unavailable' | 'outsideRegion'} LocationProblem Keys under `location` in the translations */
/** @typedef {{ position?: import('../utils/geo').Position, problem?: LocationProblem }} LocationResult */

const POSITION_QUERY_KEY = ['currentPosition'];

/**
 * `position` is the visitor's position inside the region, or null. It is read without a prompt once
 * the permission is granted. `requestPosition` prompts, and resolves to a LocationResult.
 */
export function useCurrentPosition() {
  const { location } = useDependencies();
  const queryClient = useQueryClient();

  const positionQuery = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => findPosition(location, location.hasPermission),
  });
  const request = useMutation({
    mutationFn: () => findPosition(location, location.requestPermission),
    onSuccess: (result) => queryClient.setQueryData(POSITION_QUERY_KEY, result),
  });

  return {
    position: positionQuery.data?.position ?? null,
    requestPosition: request.mutateAsync,
    isLocating: request.isPending,
    /** @type {LocationProblem | undefined} The problem of this component's last request. */
    problem: request.data?.problem,
  };
}

/** @returns {Promise<LocationResult>} */
async function findPosition(location, checkPermission) {
  try {
    if (!(await checkPermission())) return { problem: 'denied' };
    const position = await rejectAfterTimeout(location.getPosition(), LOCATION_TIMEOUT_MS);
    return isInsideBounds(position, REGION_BOUNDS) ? { position } : { problem: 'outsideRegion' };
  } catch {
    return { problem: 'unavailable' };
  }
}
