import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';
import { getTotalJpy } from '../../../utils/offer';
import { getIncludedTaxJpy } from '../../../utils/tax';

export function PriceSummary({ offer, quantity }) {
  const { t, localize } = useLocale();
  const totalJpy = getTotalJpy(offer, quantity);
  return (
    <Card style={styles.card}>
      <AmountRow
        label={t('checkout.line', { quantity, name: localize(offer.name) })}
        amountJpy={totalJpy}
      />
      <AmountRow label={t('invoices.includedTax')} amountJpy={getIncludedTaxJpy(totalJpy)} />
      <Divider bold />
      <AmountRow isTotal label={t('checkout.total')} amountJpy={totalJpy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});
