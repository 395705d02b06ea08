import { useStops } from './useStops';
import { useLocale } from '../context/useLocale';
import { findNearbyStop } from '../utils/nearbyStop';
import { createPositionPlace } from '../utils/positionPlace';

/** Returns the place at `position`, named after a nearby stop, or undefined without a position. */
export function useMapPointPlace(position) {
  const { t } = useLocale();
  const { data: stopList } = useStops();
  if (!position) return undefined;

  const place = createPositionPlace('map_point', position, t);
  const stop = findNearbyStop(stopList?.items ?? [], position);
  if (!stop) return place;
  const getName = (language) => t('places.nearStop', { name: stop.name[language], lng: language });
  return { ...place, name: { en: getName('en'), ja: getName('ja') } };
}
