import { StyleSheet, View } from 'react-native';

import { IntermediateStops } from './IntermediateStops';
import { LegNotes } from './LegNotes';
import { usePassAdvice } from './usePassAdvice';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Chip } from '../../../components/Chip';
import { LineBadge } from '../../../components/LineBadge';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { useTicketStore } from '../../../hooks/useStores';
import { formatDuration, formatLegName } from '../../../utils/formatItinerary';
import { formatYen } from '../../../utils/formatYen';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { getDurationMin } from '../../../utils/leg';
import { getLegCoverage } from '../../../utils/passCoverage';
import { getCoveredTag, getLegStatusTag } from '../statusTags';

export function TransitLegDetails({ leg, itinerary }) {
  const locale = useLocale();
  const { t } = locale;
  const statusTag = getLegStatusTag(leg, t);
  const fare = leg.fareJpy !== undefined && formatYen(leg.fareJpy);

  return (
    <>
      <View style={styles.facts}>
        <Row canWrap>
          <LineBadge mode={leg.mode} label={formatLegName(leg, locale)} />
          {leg.headsign && <Headsign headsign={leg.headsign} />}
        </Row>
        <Row canWrap>
          {statusTag && <Tag {...statusTag} />}
          <Caption>{joinParts(formatDuration(getDurationMin(leg), t), fare)}</Caption>
        </Row>
        <LegNotes leg={leg} />
      </View>
      <IntermediateStops leg={leg} accessory={<PassAction leg={leg} itinerary={itinerary} />} />
    </>
  );
}

function Headsign({ headsign }) {
  const { t, localize, getSignName } = useLocale();
  const signName = getSignName(headsign);
  return (
    <View style={styles.headsign}>
      <AppText variant="label">{t('routeDetail.headsign', { name: localize(headsign) })}</AppText>
      {signName !== undefined && <Caption>{signName}</Caption>}
    </View>
  );
}

function PassAction({ leg, itinerary }) {
  const locale = useLocale();
  const { t } = locale;
  const passes = useTicketStore((state) => state.passes);
  const { getLegAdvice, openCheckout } = usePassAdvice(itinerary);
  if (getLegCoverage(leg, passes) === 'covered')
    return <Tag {...getCoveredTag(t)} style={styles.coveredTag} />;
  if (leg.coveringProductIds.length === 0) return <Caption>{t('routeDetail.noPass')}</Caption>;

  const advice = getLegAdvice(leg);
  if (!advice) return null;
  return (
    <Chip
      isSelected
      label={t('routeDetail.buyPass')}
      aria-label={joinLabelParts(t('routeDetail.buyPass'), formatLegName(leg, locale))}
      onPress={() => openCheckout(advice)}
    />
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6, paddingTop: 6 },
  coveredTag: { marginVertical: 6 },
  headsign: { flexShrink: 1 },
});
