import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/spacing';
import { addDelay } from '../../../utils/leg';
import { formatTime } from '../../../utils/tokyoTime';

/** The number of stops to ride, the last one included, which expands to the stops in between. */
export function IntermediateStops({ leg: { mode, intermediateStops: stops }, accessory }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(`routeDetail.stopCount.${mode}`, { count: stops.length + 1 });

  return (
    <View>
      <Row isSpread style={styles.summary}>
        {stops.length === 0 ? (
          <Caption>{label}</Caption>
        ) : (
          <PressableScale
            aria-label={label}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Row gap={spacing.tiny} style={styles.toggle}>
              <Caption>{label}</Caption>
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={14}
                color={colors.foregroundSecondary}
              />
            </Row>
          </PressableScale>
        )}
        {accessory}
      </Row>
      {isExpanded && stops.map((stop, index) => <StopRow key={index} stop={stop} />)}
    </View>
  );
}

function StopRow({ stop: { name, arrive, realtimeDelaySec, approximate } }) {
  const { t, localize, getSignName } = useLocale();
  const time = formatTime(addDelay(arrive, realtimeDelaySec));
  return (
    <Row accessible style={styles.stop}>
      <Caption isTabular>{approximate ? t('routeDetail.aboutTime', { time }) : time}</Caption>
      <Row canWrap gap={6} style={styles.names}>
        <Caption color={colors.foreground}>{localize(name)}</Caption>
        <Caption color={colors.foregroundTertiary}>{getSignName(name)}</Caption>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // An accessory that does not fit goes above the toggle, which stays next to its stops.
  summary: { minHeight: sizes.touchTarget, flexWrap: 'wrap-reverse', alignContent: 'center' },
  toggle: { minHeight: sizes.touchTarget },
  stop: { alignItems: 'flex-start', paddingVertical: spacing.tiny },
  names: { flex: 1, rowGap: 0 },
});
