import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { applyOpacity, colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';

/** A small status label on a tint of its own colour, such as "On time". */
export function Tag({ label, icon, color = colors.accent, style }) {
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(color) }, style]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
