import { useNavigation } from '@react-navigation/native';

import { usePlaceStore, usePlanStore } from '../../hooks/useStores';

const POSITION_KINDS = ['current_location', 'map_point'];

export function isShuttleField(field) {
  return field === 'pickup' || field === 'dropoff';
}

/**
 * Returns a function that fills `field` with a place and goes back to that field's form.
 *
 * @param {import('../../navigation/routeParams').PlaceFieldParams['field']} field
 */
export function useSelectPlace(field) {
  const navigation = useNavigation();
  const setPlace = usePlanStore((state) => state.setPlace);
  const addRecentPlace = usePlaceStore((state) => state.addRecentPlace);

  // The distance is left out, because it is true only where the search was made.
  return function selectPlace({ distanceMeters, ...place }) {
    if (!POSITION_KINDS.includes(place.kind)) addRecentPlace(place);
    if (isShuttleField(field)) {
      navigation.popTo('ShuttleBooking', { [field]: place }, { merge: true });
    } else {
      setPlace(field, place);
      navigation.popTo('Tabs');
    }
  };
}
