import { StyleSheet } from 'react-native';

import { listItineraryTags } from './itineraryTags';
import { LegChips } from './LegChips';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { useTicketStore } from '../../../hooks/useStores';
import { applyOpacity, colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import {
  formatItineraryDuration,
  formatLegName,
  formatTimeRange,
} from '../../../utils/formatItinerary';
import { formatYen } from '../../../utils/formatYen';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { MINUTE_MS, toEpochMs } from '../../../utils/tokyoTime';
import { ItineraryTimes } from '../ItineraryTimes';

const MAX_COUNTDOWN_MIN = 60;

export function ItineraryCard({ trip, isBestMatch, isFastest, onPress, style }) {
  const locale = useLocale();
  const { t } = locale;
  const passes = useTicketStore((state) => state.passes);
  const { itinerary } = trip;

  const tags = listItineraryTags(trip, passes, t);
  const facts = [
    isFastest && t('routeResults.fastest'),
    t('itinerary.transfers', { count: itinerary.transfers }),
    itinerary.fareJpy === 0 && t('itinerary.free'),
    itinerary.fareJpy > 0 && formatYen(itinerary.fareJpy),
  ];
  const label = joinLabelParts(
    formatTimeRange(itinerary),
    formatItineraryDuration(itinerary, t),
    ...itinerary.legs.map((leg) => formatLegName(leg, locale)),
    ...facts,
    ...tags.map((tag) => tag.label),
  );

  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.card, isBestMatch && styles.bestMatch, style]}
    >
      <ItineraryTimes itinerary={itinerary} variant="heading" />
      <LegChips legs={itinerary.legs} />
      <CountdownCaption depart={itinerary.depart} facts={facts} />
      {tags.length > 0 && (
        <Row canWrap gap={6}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** The only part of a card that the clock renders again. */
function CountdownCaption({ depart, facts }) {
  const { t } = useLocale();
  const minutes = Math.floor((toEpochMs(depart) - useServerClock()) / MINUTE_MS);
  return (
    <Caption>
      {joinParts(
        minutes < 0 && t('routeResults.departed'),
        minutes === 0 && t('routeResults.leaveNow'),
        minutes > 0 && minutes < MAX_COUNTDOWN_MIN && t('routeResults.leaveIn', { minutes }),
        ...facts,
      )}
    </Caption>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: 14 },
  bestMatch: { borderColor: applyOpacity(colors.accent, 0.55) },
});
