import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';

/** A gold text action with a full touch target, such as "Change". */
export function TextButton({ label, color = colors.accent, disabled, style, ...pressableProps }) {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <AppText variant="label" align="center" color={disabled ? colors.foregroundTertiary : color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.small,
  },
});
