import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '../../components/AmountRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useShareInvoicePdf } from '../../hooks/useInvoicePdfs';
import { useTicketStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { formatYen } from '../../utils/formatYen';
import { formatTime, getTokyoDate } from '../../utils/tokyoTime';
import { OfflineBanner } from '../shared/OfflineBanner';

export function InvoiceDetailScreen({ route }) {
  const { t, localize, formatDate } = useLocale();
  const { isOffline } = useConnectivity();
  const invoice = useTicketStore((state) =>
    state.invoices.find(({ id }) => id === route.params.invoiceId),
  );
  const share = useShareInvoicePdf();
  // The store empties beneath this screen when another user signs in above it.
  if (!invoice)
    return (
      <Screen>
        <ScreenHeader />
      </Screen>
    );

  const isRefund = invoice.kind === 'credit_note';
  const formatIssueDate = ({ issuedAt }) => formatDate(getTokyoDate(issuedAt), 'withYear');

  return (
    <Screen>
      <ScreenHeader
        title={t(`invoices.kinds.${invoice.kind}`)}
        subtitle={t('invoices.number', { number: invoice.number })}
      />
      <ScreenContent>
        <OfflineBanner />
        <Card isAccented style={styles.summary}>
          <Tag
            icon={isRefund ? 'arrow-undo' : 'checkmark-circle'}
            color={colors.success}
            label={t(isRefund ? 'invoices.refunded' : 'invoices.paid')}
          />
          <AppText variant="display" color={colors.accent} isTabular>
            {formatYen(invoice.totalJpy)}
          </AppText>
          <Caption align="center">
            {t('invoices.issuedAt', {
              date: formatIssueDate(invoice),
              time: formatTime(invoice.issuedAt),
            })}
          </Caption>
        </Card>
        <Card style={styles.lines}>
          {invoice.lines.map((line, index) => (
            <View key={index}>
              <AppText variant="bodyStrong">{localize(line.name)}</AppText>
              <AmountRow
                label={`${line.quantity} × ${formatYen(line.unitPriceJpy)}`}
                amountJpy={line.amountJpy}
              />
            </View>
          ))}
          <Divider bold />
          <AmountRow label={t('invoices.includedTax')} amountJpy={invoice.taxJpy} />
        </Card>
        {invoice.originalInvoice && (
          <RowGroup>
            <ListRow
              icon="receipt"
              overline={t('invoices.originalInvoice')}
              title={t('invoices.number', { number: invoice.originalInvoice.number })}
              subtitle={formatIssueDate(invoice.originalInvoice)}
            />
          </RowGroup>
        )}
        <Caption>{t('invoices.pdfDescription')}</Caption>
      </ScreenContent>
      <ScreenFooter>
        {share.isError && (
          <Notice
            tone="danger"
            title={t(isOffline ? 'invoices.pdfNotSaved' : 'invoices.shareFailed')}
          />
        )}
        <Button
          label={t('invoices.sharePdf')}
          icon="share-outline"
          isLoading={share.isPending}
          onPress={() => share.mutate(invoice)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.section },
  lines: { gap: spacing.medium },
});
