import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PeninsulaMap } from './PeninsulaMap';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { spacing } from '../../styles/spacing';
import { getProductTheme } from '../../styles/ticketThemes';

// The title shrinks with the screen, so that a pass's name fits on one line beside the map.
const TITLE_SIZE_PER_WIDTH = 0.065;
const MAX_TITLE_SIZE = 26;
const TITLE_LINE_HEIGHT = 1.2;

/** The coloured front of a pass, or of an attraction ticket when there is no `area`. */
export function PassFace({ area, modes, overline, title, subtitle, children }) {
  const { width } = useWindowDimensions();
  const titleSize = Math.min(width * TITLE_SIZE_PER_WIDTH, MAX_TITLE_SIZE);
  const titleStyle = { fontSize: titleSize, lineHeight: titleSize * TITLE_LINE_HEIGHT };
  const { gradient, ink } = getProductTheme({ area });
  return (
    <View style={styles.face}>
      <GradientFill gradient={gradient} direction="diagonal" />
      {area ? (
        <PeninsulaMap area={area} modes={modes} style={styles.map} />
      ) : (
        <Icon name="ticket" size={150} color={ink} style={styles.watermark} />
      )}
      <View style={[styles.texts, area && styles.besideMap]}>
        <AppText variant="sectionLabel" color={ink}>
          {overline}
        </AppText>
        <AppText variant="title" weight={800} color={ink} style={titleStyle}>
          {title}
        </AppText>
        <AppText variant="caption" weight={600} color={ink}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 176,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.section,
    padding: spacing.screen,
    overflow: 'hidden',
  },
  map: { position: 'absolute', top: 0, right: '4%', bottom: spacing.medium, width: '30%' },
  watermark: { position: 'absolute', right: -8, bottom: -18, opacity: 0.12 },
  texts: { gap: spacing.tiny },
  besideMap: { width: '68%' },
});
