import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';

/** @param {{ month: import('../../../utils/invoiceMonths').InvoiceMonth }} props */
export function SpendingSummary({ month }) {
  const { t, formatDate } = useLocale();
  const shares = [
    { label: t('invoices.passes'), amountJpy: month.passesJpy, color: colors.accent },
    { label: t('invoices.attractions'), amountJpy: month.ticketsJpy, color: colors.train },
  ];

  return (
    <Card accessible isAccented style={styles.card}>
      <AppText variant="sectionLabel" color={colors.foregroundSecondary}>
        {t('invoices.spentIn', { month: formatDate(month.firstDate, 'month') })}
      </AppText>
      <AppText variant="display" color={colors.accent} isTabular>
        {formatYen(month.totalJpy)}
      </AppText>
      <Row gap={3}>
        {shares
          .filter(({ amountJpy }) => amountJpy > 0)
          .map(({ label, amountJpy, color }) => (
            <View key={label} style={[styles.bar, { flex: amountJpy, backgroundColor: color }]} />
          ))}
      </Row>
      <Row isSpread canWrap>
        {shares.map(({ label, amountJpy }) => (
          <Caption key={label} isTabular>{`${label} ${formatYen(amountJpy)}`}</Caption>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  bar: { height: 8, marginVertical: spacing.small, borderRadius: 4 },
});
