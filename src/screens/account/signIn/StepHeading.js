import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { useIsCompact } from '../../../components/useIsCompact';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function StepHeading({ icon, title, message, children }) {
  // On a short screen the icon would push the field under the keyboard.
  const isCompact = useIsCompact();
  return (
    <View style={styles.heading}>
      {!isCompact && <IconTile icon={icon} size={60} />}
      <AppText
        role="heading"
        variant="display"
        style={[styles.title, !isCompact && styles.belowIcon]}
      >
        {title}
      </AppText>
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.medium },
  title: { marginBottom: spacing.medium },
  belowIcon: { marginTop: spacing.screen },
});
