import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { modeAppearances } from '../styles/appearances';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';

/** A line's name on its mode's colour, such as "S20" with a bus icon. */
export function LineBadge({ mode, label, style }) {
  const { icon, color } = modeAppearances[mode];
  return (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      <Icon name={icon} color={colors.onAccent} size={14} />
      <AppText
        variant="caption"
        weight={700}
        color={colors.onAccent}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: 26,
    paddingHorizontal: spacing.small,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
