import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Caption } from './Caption';
import { Row } from './Row';
import { spacing } from '../styles/spacing';

/** The header of a pushed screen: a back button, a title, and an optional IconButton. */
export function ScreenHeader({ title, subtitle, action, onBack }) {
  return (
    <Row gap={spacing.medium} style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? <Caption maxFontSizeMultiplier={1.4}>{subtitle}</Caption> : null}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.medium },
  titles: { flex: 1 },
});
