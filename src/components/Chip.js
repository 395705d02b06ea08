import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { applyOpacity, colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';

const PILL_HEIGHT = 38;

/**
 * A pill-shaped action, toggle or choice.
 *
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   role?: 'button' | 'checkbox' | 'radio',
 *   icon?: string,
 *   trailingIcon?: string,
 *   color?: string,
 *   isSelected?: boolean,
 *   isLoading?: boolean,
 * }} props `color` applies while selected
 */
export function Chip({
  label,
  role = 'button',
  icon,
  trailingIcon,
  color = colors.accent,
  isSelected = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const contentColor = isSelected ? color : colors.foreground;
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && { borderColor: applyOpacity(color, 0.55) }]}>
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(color, 0.12) }]} />
        )}
        {isLoading && <Spinner size={15} color={contentColor} />}
        {!isLoading && icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText variant="caption" weight={600} color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
