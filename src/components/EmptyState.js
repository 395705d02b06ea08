import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { RingIllustration } from './RingIllustration';
import { useHasLargeText } from './useHasLargeText';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

/**
 * An illustration, a title, one sentence and the next action, centred in a scrolling container.
 * Large text takes the illustration's space.
 *
 * @param {object} props
 * @param {string} [props.icon] Drawn in a RingIllustration, unless `illustration` is given
 * @param {string} [props.color]
 * @param {import('react').ReactNode} [props.illustration]
 * @param {string} props.title
 * @param {string} props.message
 * @param {Parameters<typeof Button>[0]} [props.action]
 */
export function EmptyState({ icon, color, illustration, title, message, action, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      {!hasLargeText && (illustration ?? <RingIllustration icon={icon} color={color} />)}
      <AppText role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.foregroundSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.section,
  },
  title: { marginTop: spacing.large },
  message: { maxWidth: 310 },
  action: { minWidth: 220, marginTop: spacing.large },
});
