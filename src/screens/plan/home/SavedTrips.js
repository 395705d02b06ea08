import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { useLiveTrip } from '../../../hooks/useLiveTrip';
import { useSavedTrips } from '../../../hooks/useSavedTrips';
import { useToday } from '../../../hooks/useToday';
import { colors } from '../../../styles/colors';
import { formatTimeRange } from '../../../utils/formatItinerary';
import { getItineraryState } from '../../../utils/itineraryRealtime';
import { joinParts } from '../../../utils/joinParts';
import { getTokyoDate } from '../../../utils/tokyoTime';
import { getItineraryStatusTag } from '../statusTags';

export function SavedTrips() {
  const { t } = useLocale();
  const trips = useSavedTrips();
  if (trips.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('plan.savedTrips')}</SectionLabel>
      <RowGroup>
        {trips.map((trip) => (
          <SavedTripRow key={trip.itinerary.id} trip={trip} />
        ))}
      </RowGroup>
    </>
  );
}

function SavedTripRow({ trip }) {
  const { t, localize, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const { itinerary, destination } = useLiveTrip(trip).trip;
  const isRunning = getItineraryState(itinerary) === 'running';

  return (
    <ListRow
      icon={isRunning ? 'bookmark' : 'alert-circle'}
      iconColor={isRunning ? colors.train : colors.danger}
      title={localize(destination.name)}
      subtitle={joinParts(
        formatRelativeDate(getTokyoDate(itinerary.depart), today),
        formatTimeRange(itinerary),
        getItineraryStatusTag(itinerary, t)?.label,
      )}
      onPress={() => navigation.navigate('RouteDetail', { savedTripId: itinerary.id })}
    />
  );
}
