import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';

export function DepartureTime({ value, variant = 'heading', color, isLive, replacedTime, detail }) {
  return (
    <View style={styles.column}>
      <Row gap={spacing.tiny}>
        {isLive && <Icon name="radio-outline" size={15} color={color} />}
        <AppText variant={variant} color={color} isTabular maxFontSizeMultiplier={1.5}>
          {value}
        </AppText>
      </Row>
      <Row canWrap gap={spacing.tiny} style={styles.details}>
        {replacedTime ? (
          <Caption isTabular color={colors.foregroundTertiary} style={styles.replaced}>
            {replacedTime}
          </Caption>
        ) : null}
        {detail ? <Caption isTabular>{detail}</Caption> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '55%', alignItems: 'flex-end' },
  details: { justifyContent: 'flex-end' },
  replaced: { textDecorationLine: 'line-through' },
});
