import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { LineBadge } from '../../../components/LineBadge';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { formatLegName } from '../../../utils/formatItinerary';
import { getDurationMin } from '../../../utils/leg';

/** An itinerary's legs in one line. A dash, not an arrow, joins legs in the same vehicle. */
export function LegChips({ legs }) {
  const locale = useLocale();
  return (
    <Row canWrap gap={spacing.tiny}>
      {legs.map((leg, index) => (
        <Row key={index} gap={spacing.tiny} style={styles.shrinkable}>
          {leg.mode === 'walk' ? (
            <Row gap={1}>
              <Icon name="walk" size={17} color={colors.foregroundSecondary} />
              <Caption weight={600}>{getDurationMin(leg)}</Caption>
            </Row>
          ) : (
            <LineBadge
              mode={leg.mode}
              label={formatLegName(leg, locale)}
              style={styles.shrinkable}
            />
          )}
          {index < legs.length - 1 && (
            <Icon
              name={legs[index + 1].staysOnBoard ? 'remove' : 'chevron-forward'}
              size={12}
              color={colors.foregroundTertiary}
            />
          )}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
