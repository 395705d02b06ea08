import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '../../../context/DependenciesContext';
import { useLocale } from '../../../context/useLocale';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { usePlanStore } from '../../../hooks/useStores';
import { createPositionPlace } from '../../../utils/positionPlace';

const FIELDS = ['origin', 'destination'];

/**
 * `findRoutes` opens the results, or Place Search for an empty field. "My location" is the default
 * origin when it is known without a prompt, and is read again for each search.
 */
export function useFindRoutes() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const getPlan = useDependencies().stores.plan.getState;
  const hasEmptyField = usePlanStore((plan) => findEmptyField(plan) !== undefined);
  const { position, requestPosition, isLocating, problem } = useCurrentPosition();

  useEffect(() => {
    const plan = getPlan();
    if (position && !plan.origin && !findLocationField(plan)) {
      plan.setPlace('origin', createPositionPlace('current_location', position, t));
    }
  }, [position, getPlan, t]);

  /** Empties the field, and returns false, if there is no position. */
  async function refreshLocation(field) {
    const result = await requestPosition();
    const place = result.position && createPositionPlace('current_location', result.position, t);
    getPlan().setPlace(field, place ?? null);
    return place !== undefined;
  }

  async function findRoutes() {
    const emptyField = findEmptyField(getPlan());
    if (emptyField) return navigation.navigate('PlaceSearch', { field: emptyField });

    const locationField = findLocationField(getPlan());
    const hasPlaces = !locationField || (await refreshLocation(locationField));
    if (hasPlaces && navigation.isFocused()) navigation.navigate('RouteResults');
  }

  return { findRoutes, isLocating, locationProblem: hasEmptyField ? problem : undefined };
}

function findEmptyField(plan) {
  return FIELDS.find((field) => !plan[field]);
}

function findLocationField(plan) {
  return FIELDS.find((field) => plan[field]?.kind === 'current_location');
}
