import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/colors';

/**
 * The root of every screen. It keeps its children below the status bar, unless `isFullBleed`, and
 * above the keyboard. ScreenContent and ScreenFooter keep clear of the home indicator.
 */
export function Screen({ isFullBleed = false, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
