import { useNavigation } from '@react-navigation/native';

import { useCatalogue } from '../../../hooks/useCatalogue';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useTicketStore } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { getItineraryState } from '../../../utils/itineraryRealtime';
import { getPassAdvice, listLegsNeedingPass } from '../../../utils/passAdvice';

/** Returns the advice for the legs that no held pass covers, and the way to follow it. */
export function usePassAdvice(itinerary) {
  const navigation = useNavigation();
  const products = useCatalogue().data?.products ?? [];
  const passes = useTicketStore((state) => state.passes);
  const today = useToday();
  const { isOffline } = useConnectivity();

  const canAdvise = !isOffline && getItineraryState(itinerary) === 'running';
  const legs = canAdvise ? listLegsNeedingPass(itinerary, passes, today) : [];
  const advice = getPassAdvice(legs, products);

  return {
    advice,
    /** Prefers the pass for the whole itinerary to a cheaper one for `leg` alone. */
    getLegAdvice: (leg) => (legs.includes(leg) ? (advice ?? getPassAdvice([leg], products)) : null),
    openCheckout: ({ product, startDate }) =>
      navigation.navigate('Checkout', { productId: product.id, startDate }),
  };
}
