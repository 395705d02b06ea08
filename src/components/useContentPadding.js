import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../styles/spacing';

/** Returns the padding of a screen's scrolling content, whose end clears the home indicator. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.screen, paddingBottom: insets.bottom + spacing.screen };
}
