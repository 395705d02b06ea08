import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { joinLabelParts } from '../../../utils/joinParts';
import { formatTime } from '../../../utils/tokyoTime';

/** The expected time, over the scheduled one when they differ. Other props go to each text. */
export function WaypointTime({ waypoint: { leg, scheduledMs, expectedMs }, ...textProps }) {
  const { t } = useLocale();
  const time = formatTime(expectedMs);
  const scheduledTime = formatTime(scheduledMs);
  const isChanged = time !== scheduledTime;
  const isCancelled = leg.state === 'cancelled';
  // A walk's own description already says "about".
  const isApproximate = leg.approximate && leg.mode !== 'walk';
  const runningColor = isChanged ? colors.warning : colors.foreground;
  const sharedProps = { align: 'right', isTabular: true, ...textProps };
  const label = joinLabelParts(
    isApproximate ? t('routeDetail.aboutTime', { time }) : time,
    isChanged && t('routeDetail.scheduledTime', { time: scheduledTime }),
  );

  return (
    <View accessible role="group" aria-label={label} style={styles.times}>
      <AppText
        variant="label"
        color={isCancelled ? colors.danger : runningColor}
        style={isCancelled && styles.struckThrough}
        {...sharedProps}
      >
        {time}
      </AppText>
      {isChanged && (
        <Caption style={styles.struckThrough} {...sharedProps}>
          {scheduledTime}
        </Caption>
      )}
      {isApproximate && <Caption {...sharedProps}>{t('routeDetail.about')}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { paddingTop: 2 },
  struckThrough: { textDecorationLine: 'line-through' },
});
