import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useLocale } from '../../context/useLocale';
import { formatItineraryDuration, formatTimeRange } from '../../utils/formatItinerary';

/** The departure and arrival times beside the duration. Other props go to the times' AppText. */
export function ItineraryTimes({ itinerary, ...textProps }) {
  const { t } = useLocale();
  return (
    <Row canWrap isSpread>
      <AppText isTabular {...textProps}>
        {formatTimeRange(itinerary)}
      </AppText>
      <AppText variant="bodyStrong">{formatItineraryDuration(itinerary, t)}</AppText>
    </Row>
  );
}
