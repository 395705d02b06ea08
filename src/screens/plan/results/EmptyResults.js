import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/EmptyState';
import { useLocale } from '../../../context/useLocale';
import { usePlanStore } from '../../../hooks/useStores';

/** @param {{ reason: import('../../../services/schema').components['schemas']['EmptyReason'] }} props */
export function EmptyResults({ reason }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const setPassOnly = usePlanStore((state) => state.setPassOnly);

  const changeOrigin = () => navigation.navigate('PlaceSearch', { field: 'origin' });
  const changeDestination = () => navigation.navigate('PlaceSearch', { field: 'destination' });
  const returnToPlan = () => navigation.goBack();
  const { icon, onPress } = {
    same_place: { icon: 'flag', onPress: changeDestination },
    origin_out_of_range: { icon: 'navigate', onPress: changeOrigin },
    destination_out_of_range: { icon: 'location', onPress: changeDestination },
    outside_calendar: { icon: 'calendar', onPress: returnToPlan },
    not_covered_by_pass: { icon: 'ticket', onPress: () => setPassOnly(false) },
    no_connection: { icon: 'trail-sign', onPress: returnToPlan },
  }[reason];

  return (
    <EmptyState
      icon={icon}
      title={t(`routeResults.empty.${reason}.title`)}
      message={t(`routeResults.empty.${reason}.message`)}
      action={{ label: t(`routeResults.empty.${reason}.action`), onPress }}
    />
  );
}
