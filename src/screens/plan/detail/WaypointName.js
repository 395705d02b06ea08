import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { joinLabelParts } from '../../../utils/joinParts';
import { isTransitLeg } from '../../../utils/leg';

/** A waypoint's name, with its platform where the visitor boards. A stop opens its departures. */
export function WaypointName({ waypoint: { leg, endpoint, stopId }, name, isBoarding }) {
  const { t, localize, getSignName } = useLocale();
  const navigation = useNavigation();
  const signName = getSignName(name);
  const hasPlatform = isBoarding && isTransitLeg(leg) && endpoint.platform !== undefined;
  const platformLabel =
    hasPlatform && t(`departures.platform.${leg.mode}`, { platform: endpoint.platform });

  const content = (
    <Row canWrap isSpread style={styles.content}>
      <View style={styles.shrinkable}>
        <Row gap={2}>
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {localize(name)}
          </AppText>
          {stopId !== undefined && (
            <Icon name="chevron-forward" size={14} color={colors.foregroundTertiary} />
          )}
        </Row>
        {signName !== undefined && <Caption>{signName}</Caption>}
      </View>
      {hasPlatform && <Tag label={platformLabel} color={colors.foreground} />}
    </Row>
  );
  if (stopId === undefined) return content;

  return (
    <PressableScale
      aria-label={joinLabelParts(localize(name), platformLabel, t('routeDetail.showDepartures'))}
      hitSlop={spacing.medium}
      onPress={() => navigation.navigate('StopDepartures', { stopId })}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  shrinkable: { flexShrink: 1 },
});
