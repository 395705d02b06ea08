import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../context/useLocale';
import { useClockStore, usePlanStore } from '../../../hooks/useStores';
import { getItineraryState } from '../../../utils/itineraryRealtime';
import { DEPART_NOW } from '../../../utils/itineraryResults';
import { toEpochMs } from '../../../utils/tokyoTime';
import { arrivesAfterLastReturn } from '../../../utils/trip';
import { NoReturnNotice } from '../NoReturnNotice';

/** What stops the visitor from making this trip, or from returning from it. */
export function TripWarnings({ trip }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const getNowMs = useClockStore((state) => state.getNowMs);
  const { setPlace, setSearchTime } = usePlanStore((state) => state);
  const state = getItineraryState(trip.itinerary);

  function findOtherRoutes() {
    const timeMs = toEpochMs(trip.itinerary.depart);
    setPlace('origin', trip.origin);
    setPlace('destination', trip.destination);
    setSearchTime(timeMs > getNowMs() ? { timeMs, arriveBy: false } : DEPART_NOW);
    navigation.popTo('RouteResults');
  }

  return (
    <>
      {state !== 'running' && (
        <Notice
          tone="danger"
          title={t(`routeDetail.disruptions.${state}`)}
          message={t('routeDetail.findOtherRoutes')}
          onPress={findOtherRoutes}
        />
      )}
      {arrivesAfterLastReturn(trip) && (
        <Notice
          tone="warning"
          icon="moon"
          title={t('lastReturn.arrivesAfter')}
          message={t('lastReturn.arrivesAfterAdvice')}
        />
      )}
      <NoReturnNotice trip={trip} />
    </>
  );
}
