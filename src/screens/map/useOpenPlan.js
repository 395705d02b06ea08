import { useNavigation } from '@react-navigation/native';

import { usePlanStore } from '../../hooks/useStores';

/** Returns a function that opens the Plan tab with a place as its origin or destination. */
export function useOpenPlan() {
  const navigation = useNavigation();
  const setPlace = usePlanStore((state) => state.setPlace);

  return function openPlan(field, place) {
    setPlace(field, place);
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  };
}
