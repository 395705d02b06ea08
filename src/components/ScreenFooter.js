import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

// Beyond this the footer scrolls, so its button stays reachable under a long notice in large text.
const MAX_WINDOW_FRACTION = 0.6;

/** The bar that keeps a pushed screen's primary button within thumb reach. */
export function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.small,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.screen,
  },
});
