import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { Row } from './Row';
import { spacing } from '../styles/spacing';

/** A back button and an optional IconButton over the map or photo of a full-bleed screen. */
export function FloatingHeader({ action }) {
  const insets = useSafeAreaInsets();
  return (
    <Row isSpread style={[styles.header, { top: insets.top + spacing.medium }]}>
      <BackButton />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
