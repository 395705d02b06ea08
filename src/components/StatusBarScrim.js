import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from './GradientFill';
import { applyOpacity, colors } from '../styles/colors';

const GRADIENT = [0.85, 0.55, 0].map((opacity) => applyOpacity(colors.background, opacity));

/** Keeps the status bar legible over a map or a photo. */
export function StatusBarScrim({ extraHeight }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { height: insets.top + extraHeight }]}>
      <GradientFill gradient={GRADIENT} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
