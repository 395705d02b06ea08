import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { useHasLargeText } from './useHasLargeText';
import { colors, gradients } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/spacing';

const labelColorByVariant = {
  primary: colors.onAccent,
  secondary: colors.foreground,
  danger: colors.danger,
};

/**
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   icon?: string,
 *   variant?: keyof typeof labelColorByVariant,
 *   isLoading?: boolean,
 * }} props A screen has one primary button
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const hasLargeText = useHasLargeText();
  const hasGradient = variant === 'primary' && !disabled;
  const labelColor = disabled ? colors.foregroundTertiary : labelColorByVariant[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, !hasGradient && styles.outlined, style]}
      {...pressableProps}
    >
      {hasGradient && <GradientFill gradient={gradients.accent} direction="horizontal" />}
      {isLoading && <Spinner color={labelColor} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        weight={hasGradient ? 700 : 600}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  outlined: { backgroundColor: colors.surfaceControl, borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
});
