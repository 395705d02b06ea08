import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { useServerClock } from '../../../hooks/useServerClock';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { formatClockTime, getTokyoDate, SECOND_MS } from '../../../utils/tokyoTime';

const MAX_FONT_SCALE = 1.2;

/** The only component that renders every second. The date lets staff spot a changed clock. */
export function LiveClock() {
  const { formatDate } = useLocale();
  const nowMs = useServerClock(SECOND_MS);
  return (
    <Row accessible role="timer" gap={10} style={styles.clock}>
      <AppText variant="heading" color={colors.accent} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(getTokyoDate(nowMs), 'numeric')}
      </AppText>
      <AppText variant="title" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.time}>
        {formatClockTime(nowMs)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {
    alignItems: 'baseline',
    paddingHorizontal: spacing.large,
    paddingVertical: 3,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  time: { fontSize: 30, lineHeight: 36 },
});
