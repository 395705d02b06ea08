import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { applyOpacity, colors } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/spacing';
import { joinLabelParts } from '../utils/joinParts';

const tones = {
  info: { icon: 'information-circle', color: colors.train },
  success: { icon: 'checkmark-circle', color: colors.success, isAnnounced: true },
  warning: { icon: 'warning', color: colors.warning },
  danger: { icon: 'alert-circle', color: colors.danger, isAnnounced: true },
};

/**
 * A message that stays in place. With `onPress` it is a button. A screen reader announces a
 * `success` or `danger` notice when it appears.
 *
 * @param {{ tone?: keyof typeof tones, icon?: string, title: string, message?: string, onPress?: () => void, style?: object }} props
 */
export function Notice({ tone = 'info', icon, title, message, style, ...containerProps }) {
  const { icon: toneIcon, color, isAnnounced } = tones[tone];
  const isPressable = containerProps.onPress !== undefined;
  const Container = isPressable ? PressableScale : View;
  const label = joinLabelParts(title, message);

  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(label);
  }, [isAnnounced, label]);

  return (
    <Container
      accessible
      aria-label={isPressable ? label : undefined}
      style={[styles.notice, { backgroundColor: applyOpacity(color, 0.13) }, style]}
      {...containerProps}
    >
      <Icon name={icon ?? toneIcon} color={color} size={18} />
      <View style={styles.texts}>
        <AppText variant="label" weight={message ? 600 : 400} style={styles.title}>
          {title}
        </AppText>
        {message ? <Caption>{message}</Caption> : null}
      </View>
      {isPressable && <Icon name="chevron-forward" size={17} color={colors.foregroundSecondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.medium,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: 2 },
  title: { lineHeight: 20 },
});
