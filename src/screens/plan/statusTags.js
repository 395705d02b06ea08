import { colors } from '../../styles/colors';
import { getItineraryState, getLargestDelaySec } from '../../utils/itineraryRealtime';

/** Returns the props of a leg's Tag, or null without live data. */
export function getLegStatusTag({ state, realtimeDelaySec }, t) {
  if (state === 'cancelled') {
    return { icon: 'close-circle', color: colors.danger, label: t('departures.cancelled') };
  }
  if (state === 'unknown') {
    return { icon: 'help-circle', color: colors.warning, label: t('itinerary.timetableChanged') };
  }
  if (realtimeDelaySec === undefined) return null;
  const minutes = Math.trunc(realtimeDelaySec / 60);
  if (minutes === 0) return { icon: 'radio', color: colors.success, label: t('departures.onTime') };
  const label = t(minutes > 0 ? 'departures.delayed' : 'departures.early', {
    minutes: Math.abs(minutes),
  });
  return { icon: 'radio', color: colors.warning, label };
}

export function getItineraryStatusTag(itinerary, t) {
  const state = getItineraryState(itinerary);
  if (state === 'missedTransfer') {
    return { icon: 'warning', color: colors.danger, label: t('itinerary.transfer.missed') };
  }
  return getLegStatusTag({ state, realtimeDelaySec: getLargestDelaySec(itinerary) }, t);
}

export function getCoveredTag(t) {
  return { icon: 'checkmark-circle', label: t('itinerary.covered') };
}
