import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useIsCompact } from '../../../components/useIsCompact';
import { colors, gradients } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';

export function PassStackIllustration() {
  const isCompact = useIsCompact();
  return (
    <View aria-hidden style={[styles.stack, isCompact && styles.compactStack]}>
      <View style={[styles.pass, styles.backPass]}>
        <GradientFill gradient={gradients.eastPass} direction="diagonal" />
      </View>
      <View style={[styles.pass, styles.frontPass]}>
        <GradientFill gradient={gradients.widePass} direction="diagonal" />
        <Row isSpread>
          <AppText variant="heading" weight={800} color={colors.onAccent} allowFontScaling={false}>
            Kinme
          </AppText>
          <View style={styles.ring} />
        </Row>
        <Row>
          <Icon name="train" color={colors.onAccent} />
          <Icon name="bus" color={colors.onAccent} />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: 210, height: 156 },
  compactStack: { marginVertical: -34, transform: [{ scale: 0.62 }] },
  pass: {
    position: 'absolute',
    width: 172,
    height: 108,
    justifyContent: 'space-between',
    padding: spacing.large,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  backPass: { top: 14, left: 8, transform: [{ rotate: '-11deg' }] },
  frontPass: { top: 34, left: 30, transform: [{ rotate: '6deg' }] },
  ring: { width: 24, height: 24, borderRadius: 12, borderWidth: 7, borderColor: colors.onAccent },
});
