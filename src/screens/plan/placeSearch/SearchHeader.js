import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { BackButton } from '../../../components/BackButton';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, sizes, spacing } from '../../../styles/spacing';
import { latinFontByWeight } from '../../../styles/typography';

/** The input has no `value` and no `maxLength`, because either interrupts Japanese composition. */
export function SearchHeader({ label, hasText, onChangeText }) {
  const { t } = useLocale();
  const inputRef = useRef(null);

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    onChangeText('');
  }

  return (
    <Row gap={spacing.medium} style={styles.header}>
      <BackButton />
      <Row gap={0} style={styles.field}>
        <Icon name="search" size={18} color={colors.foregroundSecondary} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          placeholderTextColor={colors.foregroundTertiary}
          maxFontSizeMultiplier={1.5}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {hasText && (
          <IconButton
            icon="close-circle"
            color={colors.foregroundTertiary}
            label={t('places.clearText')}
            onPress={clearText}
            style={styles.clearButton}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: 10 },
  field: {
    flex: 1,
    paddingLeft: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.foreground,
    fontFamily: latinFontByWeight[600],
    fontSize: 16,
  },
  clearButton: { borderWidth: 0 },
});
