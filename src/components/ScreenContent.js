import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding } from './useContentPadding';
import { spacing } from '../styles/spacing';

/** The scrolling body of a screen. A list of unbounded length uses FlatList with useContentPadding. */
export function ScreenContent({ contentContainerStyle, ...scrollViewProps }) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, paddingTop: spacing.tiny },
});
