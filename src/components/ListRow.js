import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { useHasLargeText } from './useHasLargeText';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { joinLabelParts } from '../utils/joinParts';

/**
 * A row of an icon tile, up to three lines of text, and an accessory. With `onPress` it is one
 * button, and its accessory defaults to a chevron. Large text takes the icon tile's space, and moves
 * a wide accessory to its own line.
 *
 * @param {import('react-native').PressableProps & {
 *   title: import('react').ReactNode,
 *   titleColor?: string,
 *   overline?: string,
 *   subtitle?: string,
 *   value?: string,
 *   icon?: string,
 *   iconColor?: string,
 *   leading?: import('react').ReactNode,
 *   trailing?: import('react').ReactNode,
 * }} props A `title` that is not a string needs an `aria-label`
 */
export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  style,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const isPressable = containerProps.onPress !== undefined;
  const Container = isPressable ? PressableScale : View;
  const hasChevron = isPressable && trailing === undefined;

  return (
    <Container
      aria-label={isPressable ? joinLabelParts(overline, title, subtitle, value) : undefined}
      style={[styles.row, hasLargeText && styles.wrappingRow, style]}
      {...containerProps}
    >
      {icon && !hasLargeText ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        {overline ? <Caption>{overline}</Caption> : null}
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {value && hasLargeText ? <Caption>{value}</Caption> : null}
      </View>
      {value && !hasLargeText ? <Caption style={styles.value}>{value}</Caption> : null}
      {hasChevron ? (
        <Icon name="chevron-forward" size={17} color={colors.foregroundTertiary} />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 10,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  texts: { flex: 1, gap: 1 },
  wideTexts: { minWidth: '55%' },
  value: { maxWidth: '40%' },
});
