import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../styles/spacing';

/** One line of Chips that scrolls to the screen's edges, where a second line would cost too much height. */
export function ChipStrip({ style, children }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
