import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { sizes, spacing } from '../styles/spacing';

/** The large title of a tab's screen, with an optional IconButton. */
export function TabHeader({ title, action }) {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.screen,
    marginTop: spacing.large,
    marginBottom: spacing.small,
  },
});
