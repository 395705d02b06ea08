import { StyleSheet, View } from 'react-native';

import { GradientFill } from './GradientFill';
import { PressableScale } from './PressableScale';
import { applyOpacity, colors, gradients } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';

/** A gradient surface. With `onPress` it is one button, and needs one composed `aria-label`. */
export function Card({ isAccented = false, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? PressableScale : View;
  return (
    <Container style={[styles.card, isAccented && styles.accented, style]} {...containerProps}>
      <GradientFill gradient={isAccented ? gradients.accentCard : gradients.card} />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.large,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  accented: { borderColor: applyOpacity(colors.accent, 0.3) },
});
