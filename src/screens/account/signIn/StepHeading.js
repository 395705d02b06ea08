import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function StepHeading({ icon, title, message, children }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={60} />
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.medium },
  title: { marginTop: spacing.screen, marginBottom: spacing.medium },
});
