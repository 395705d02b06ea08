import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';
import { colors } from '../styles/colors';
import { formatYen } from '../utils/formatYen';

/** One line of a price summary. The amount moves under its label before it is cut off. */
export function AmountRow({ label, amountJpy, isTotal = false }) {
  const amount = formatYen(amountJpy);
  return (
    <Row accessible canWrap>
      {isTotal ? <AppText variant="bodyStrong">{label}</AppText> : <Caption>{label}</Caption>}
      <AppText
        variant={isTotal ? 'title' : 'caption'}
        color={isTotal ? colors.accent : colors.foregroundSecondary}
        isTabular
        style={styles.amount}
      >
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});
