import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { joinLabelParts } from '../utils/joinParts';

/** Minus and plus buttons around a count from `min` to `max`. `label` names what is counted. */
export function Stepper({ label, value, min, max, disabled = false, onChange }) {
  const { t } = useLocale();

  function changeValue(nextValue) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(joinLabelParts(label, nextValue));
  }

  return (
    <Row gap={spacing.tiny}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="heading" align="center" isTabular style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        color={colors.accent}
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
