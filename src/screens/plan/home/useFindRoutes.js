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

  async function findRoutesWithLocation() {
    const result = await requestPosition();
    // The visitor may have changed the places, or left the screen, while waiting.
    const field = findLocationField(getPlan());
    if (!field || !navigation.isFocused()) return;
    if (!result.position) return getPlan().setPlace(field, null);
    getPlan().setPlace(field, createPositionPlace('current_location', result.position, t));
    navigation.navigate('RouteResults');
  }

  function findRoutes() {
    const emptyField = findEmptyField(getPlan());
    if (emptyField) navigation.navigate('PlaceSearch', { field: emptyField });
    else if (findLocationField(getPlan())) findRoutesWithLocation();
    else navigation.navigate('RouteResults');
  }

  return { findRoutes, isLocating, locationProblem: hasEmptyField ? problem : undefined };
}

function findEmptyField(plan) {
  return FIELDS.find((field) => !plan[field]);
}

function findLocationField(plan) {
  return FIELDS.find((field) => plan[field]?.kind === 'current_location');
}
