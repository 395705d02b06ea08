import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function PageControls({ pageCount, pageIndex, onChange }) {
  const { t } = useLocale();
  return (
    <Row gap={6} style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={t('ticketDisplay.previous')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
        style={styles.button}
      />
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
      ))}
      <IconButton
        icon="chevron-forward"
        label={t('ticketDisplay.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already leave a gap above and below the dots.
  controls: { justifyContent: 'center', marginVertical: -spacing.medium },
  button: { borderWidth: 0, backgroundColor: 'transparent' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.foregroundTertiary },
  selectedDot: { width: 20, backgroundColor: colors.accent },
});
