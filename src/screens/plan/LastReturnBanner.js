import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { colors } from '../../styles/colors';
import { getItineraryState } from '../../utils/itineraryRealtime';
import { formatTime, getTokyoDate, toEpochMs } from '../../utils/tokyoTime';
import { createReturnTrip } from '../../utils/trip';

/**
 * Opens the trip's last way back, or renders nothing without one.
 *
 * @param {{ trip: import('../../utils/trip').Trip, date: string }} props `date` is the service date
 */
export function LastReturnBanner({ trip, date }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const nowMs = useServerClock();
  const { lastReturnItinerary } = trip;
  if (!lastReturnItinerary) return null;

  function openReturnTrip() {
    // Unlike `navigate`, `push` would add a screen for each tap of a double tap.
    if (navigation.isFocused()) navigation.push('RouteDetail', createReturnTrip(trip));
  }

  const status = getLastReturnStatus(lastReturnItinerary, date, nowMs);
  const isCancelled = status === 'cancelled';
  return (
    <Notice
      tone={isCancelled ? 'danger' : 'warning'}
      icon="moon"
      title={t(`lastReturn.${status}`, { time: formatTime(lastReturnItinerary.depart) })}
      onPress={openReturnTrip}
      style={!isCancelled && styles.neutral}
    />
  );
}

function getLastReturnStatus(itinerary, date, nowMs) {
  if (getItineraryState(itinerary) === 'cancelled') return 'cancelled';
  if (toEpochMs(itinerary.depart) < nowMs) return 'departed';
  return date === getTokyoDate(nowMs) ? 'today' : 'otherDay';
}

const styles = StyleSheet.create({
  neutral: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
});
