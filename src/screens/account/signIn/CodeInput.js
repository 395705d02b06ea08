import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { Row } from '../../../components/Row';
import { SIGN_IN_CODE_LENGTH } from '../../../config/accountLimits';
import { useLocale } from '../../../context/useLocale';
import { colors, gradients } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { normalizeSignInCode } from '../../../utils/accountSchemas';

/** Six boxes under one invisible input, so that pasting and autofill enter the whole code. */
export function CodeInput({ code, onChange }) {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <CodeBox key={index} digit={code[index]} hasCaret={index === code.length} />
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function CodeBox({ digit, hasCaret }) {
  if (digit === undefined) {
    return (
      <View style={[styles.box, styles.emptyBox, hasCaret && styles.currentBox]}>
        {hasCaret && <View style={styles.caret} />}
      </View>
    );
  }
  return (
    <View style={styles.box}>
      <GradientFill gradient={gradients.widePass} direction="diagonal" />
      <AppText variant="title" color={colors.onAccent} isTabular>
        {digit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.medium },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  emptyBox: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surfaceRaised },
  currentBox: { borderColor: colors.accent },
  caret: { width: 2, height: 26, backgroundColor: colors.accent },
});
