import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { FieldError } from './FieldError';
import { colors } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/spacing';
import { latinFontByWeight } from '../styles/typography';

/**
 * A labelled input with its error or hint under it. Limit a length in the form's schema:
 * `maxLength` interrupts Japanese composition.
 *
 * @param {import('react-native').TextInputProps & { label: string, hint?: string, errorMessage?: string }} props
 */
export function TextField({ label, hint, errorMessage, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="sectionLabel" color={colors.foregroundSecondary}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        placeholderTextColor={colors.foregroundTertiary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  input: {
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.large,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceRaised,
    color: colors.foreground,
    fontFamily: latinFontByWeight[400],
    fontSize: 16,
  },
  multiline: {
    minHeight: 150,
    maxHeight: 220,
    paddingTop: spacing.large,
    paddingBottom: spacing.large,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
