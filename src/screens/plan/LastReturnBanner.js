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
 * @param {{ trip: import('../../utils/trip').Trip, date: string, style?: object }} props `date` is the service date
 */
export function LastReturnBanner({ trip, date, style }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const nowMs = useServerClock();
  const { lastReturnItinerary } = trip;
  if (!lastReturnItinerary) return null;

  const status = getStatus(lastReturnItinerary, date, nowMs);
  const isCancelled = status === 'cancelled';
  return (
    <Notice
      tone={isCancelled ? 'danger' : 'warning'}
      icon="moon"
      title={t(`lastReturn.${status}`, { time: formatTime(lastReturnItinerary.depart) })}
      onPress={() => navigation.push('RouteDetail', createReturnTrip(trip))}
      style={[!isCancelled && styles.neutral, style]}
    />
  );
}

function getStatus(itinerary, date, nowMs) {
  if (getItineraryState(itinerary) === 'cancelled') return 'cancelled';
  if (toEpochMs(itinerary.depart) < nowMs) return 'departed';
  return date === getTokyoDate(nowMs) ? 'today' : 'otherDay';
}

const styles = StyleSheet.create({
  neutral: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
});
