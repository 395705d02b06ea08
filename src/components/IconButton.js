import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { colors } from '../styles/colors';
import { radii, sizes } from '../styles/spacing';

/** A square button that shows only an icon. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  color = colors.foreground,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} color={color} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  disabled: { opacity: 0.4 },
});
