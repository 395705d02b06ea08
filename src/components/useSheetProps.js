import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';

const INSTANT_ANIMATION = { duration: 1 };
// A vertical threshold leaves horizontal drags to a DayStrip inside the sheet.
const VERTICAL_DRAG_THRESHOLD = [-8, 8];

export function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

/** Returns the props that give any @gorhom/bottom-sheet the app's look and behaviour. */
export function useSheetProps() {
  const isMotionReduced = useReducedMotion();
  return {
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
    activeOffsetY: VERTICAL_DRAG_THRESHOLD,
    // By default the whole sheet is one slider element, which hides its controls from VoiceOver.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    // A sheet whose animation Reanimated skips never opens, so Reduce Motion shortens it instead.
    overrideReduceMotion: ReduceMotion.Never,
    animationConfigs: isMotionReduced ? INSTANT_ANIMATION : undefined,
  };
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.medium,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
});
