import { colors } from '../../../styles/colors';
import { hasTransferWithStatus } from '../../../utils/itineraryTimeline';
import { getItineraryCoverage } from '../../../utils/passCoverage';
import { arrivesAfterLastReturn } from '../../../utils/trip';
import { getCoveredTag, getItineraryStatusTag } from '../statusTags';

/** Returns the props of each Tag on a trip's card. */
export function listItineraryTags(trip, passes, t) {
  const { itinerary } = trip;
  const createWarning = (icon, labelKey) => ({ icon, color: colors.warning, label: t(labelKey) });
  return [
    getItineraryCoverage(itinerary, passes) === 'covered' && getCoveredTag(t),
    getItineraryStatusTag(itinerary, t),
    hasTransferWithStatus(itinerary, 'tight') &&
      createWarning('warning', 'itinerary.transfer.tight'),
    arrivesAfterLastReturn(trip) && createWarning('moon', 'lastReturn.arrivesAfter'),
  ].filter(Boolean);
}
