import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

/** The bar that keeps a pushed screen's primary button within thumb reach. */
export function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.medium }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.small,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
