import { toast } from '@backpackapp-io/react-native-toast';

import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../context/useLocale';
import { useSavedTrip, useSavedTripActions } from '../../../hooks/useSavedTrips';
import { colors } from '../../../styles/colors';

// Narrow enough to leave the header's buttons uncovered.
const SAVED_TOAST_OPTIONS = { id: 'tripSaved', width: 176, duration: 1_500 };

export function SaveTripButton({ trip }) {
  const { t } = useLocale();
  const { saveTrip, removeTrip } = useSavedTripActions();
  const isSaved = useSavedTrip(trip.itinerary.id) !== undefined;

  function handleSave() {
    saveTrip(trip);
    toast(t('routeDetail.saved'), SAVED_TOAST_OPTIONS);
  }

  if (!isSaved) {
    return (
      <IconButton icon="bookmark-outline" label={t('routeDetail.save')} onPress={handleSave} />
    );
  }
  return (
    <IconButton
      icon="bookmark"
      color={colors.accent}
      label={t('routeDetail.remove')}
      onPress={() => removeTrip(trip)}
    />
  );
}
