import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useLocale } from '../../context/useLocale';
import { colors } from '../../styles/colors';
import { formatItineraryDuration, formatTimeRange } from '../../utils/formatItinerary';
import { getItineraryState } from '../../utils/itineraryRealtime';

/** The departure and arrival times beside the duration. Other props go to the times' AppText. */
export function ItineraryTimes({ itinerary, ...textProps }) {
  const { t } = useLocale();
  const isRunning = getItineraryState(itinerary) === 'running';
  return (
    <Row canWrap isSpread>
      <AppText
        isTabular
        maxFontSizeMultiplier={1.5}
        style={!isRunning && styles.disrupted}
        {...textProps}
      >
        {formatTimeRange(itinerary)}
      </AppText>
      {isRunning && <AppText variant="bodyStrong">{formatItineraryDuration(itinerary, t)}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  disrupted: { color: colors.foregroundTertiary, textDecorationLine: 'line-through' },
});
