import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { useLocale } from '../context/useLocale';
import { listStops } from '../services/stopService';
import { findNearbyStop } from '../utils/nearbyStop';
import { createPositionPlace } from '../utils/positionPlace';

/** Returns the place at `position`, named after a nearby stop, or undefined without a position. */
export function useMapPointPlace(position) {
  const { api } = useDependencies();
  const { t } = useLocale();
  const { data: stopList } = useQuery({
    queryKey: ['stops'],
    queryFn: () => listStops(api),
    staleTime: Infinity,
    meta: { persist: true },
  });
  if (!position) return undefined;

  const place = createPositionPlace('map_point', position, t);
  const stop = findNearbyStop(stopList?.items ?? [], position);
  if (!stop) return place;
  const getName = (language) => t('places.nearStop', { name: stop.name[language], lng: language });
  return { ...place, name: { en: getName('en'), ja: getName('ja') } };
}
