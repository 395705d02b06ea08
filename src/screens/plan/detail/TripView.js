import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItineraryMap } from './ItineraryMap';
import { PassAdvice } from './PassAdvice';
import { SaveTripButton } from './SaveTripButton';
import { Timeline } from './Timeline';
import { TripReminders } from './TripReminders';
import { TripSheet } from './TripSheet';
import { TripSummary } from './TripSummary';
import { TripWarnings } from './TripWarnings';
import { FloatingHeader } from '../../../components/FloatingHeader';
import { Screen } from '../../../components/Screen';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { useLiveTrip } from '../../../hooks/useLiveTrip';
import { spacing } from '../../../styles/spacing';
import { getServiceDate } from '../../../utils/itineraryResults';
import { TimetableAttribution } from '../../shared/TimetableAttribution';
import { ItineraryAlerts } from '../ItineraryAlerts';
import { LastReturnBanner } from '../LastReturnBanner';
import { ScheduledTimesNotice } from '../ScheduledTimesNotice';

const SHEET_HEIGHT_RATIO = 0.55;

/** @param {{ trip: import('../../../utils/trip').Trip }} props */
export function TripView({ trip: plannedTrip }) {
  const { trip, isLive } = useLiveTrip(plannedTrip);
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
  // With large text, a footer would leave no room for the timeline.
  const hasLargeText = useHasLargeText();

  return (
    <Screen isFullBleed>
      <FloatingHeader action={<SaveTripButton trip={trip} />} />
      <View style={styles.body}>
        <ItineraryMap itinerary={plannedTrip.itinerary} bottomPadding={sheetHeight} />
        <StatusBarScrim extraHeight={spacing.large} />
        <TripSheet initialHeight={sheetHeight}>
          <TripSummary itinerary={trip.itinerary} />
          {!isLive && <ScheduledTimesNotice />}
          <TripWarnings trip={trip} />
          <ItineraryAlerts itineraries={[trip.itinerary]} />
          <Timeline trip={trip} />
          {hasLargeText && <PassAdvice variant="card" itinerary={trip.itinerary} />}
          <LastReturnBanner trip={trip} date={getServiceDate(trip.itinerary)} />
          <TripReminders trip={trip} />
          <TimetableAttribution attribution={trip.attribution} />
        </TripSheet>
      </View>
      {!hasLargeText && <PassAdvice variant="footer" itinerary={trip.itinerary} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});
