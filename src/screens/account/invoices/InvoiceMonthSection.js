import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { formatYen } from '../../../utils/formatYen';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { getTokyoDate } from '../../../utils/tokyoTime';

const lineAppearances = {
  pass: { icon: 'ticket', iconColor: colors.accent },
  ticket: { icon: 'camera', iconColor: colors.train },
};
const refundAppearance = { icon: 'arrow-undo', iconColor: colors.success };

/** @param {{ month: import('../../../utils/invoiceMonths').InvoiceMonth }} props */
export function InvoiceMonthSection({ month }) {
  const { formatDate } = useLocale();
  return (
    <View style={styles.section}>
      <Row isSpread canWrap>
        <SectionLabel>{formatDate(month.firstDate, 'monthYear')}</SectionLabel>
        <Caption isTabular>{formatYen(month.totalJpy)}</Caption>
      </Row>
      <RowGroup>
        {month.invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowGroup>
    </View>
  );
}

function InvoiceRow({ invoice }) {
  const { t, localize, formatDate } = useLocale();
  const navigation = useNavigation();
  const [line] = invoice.lines;
  const isRefund = invoice.kind === 'credit_note';
  const title = joinParts(
    isRefund && t('invoices.refund'),
    line.quantity > 1 ? `${localize(line.name)} × ${line.quantity}` : localize(line.name),
  );
  const subtitle = joinParts(
    formatDate(getTokyoDate(invoice.issuedAt), 'short'),
    t('invoices.number', { number: invoice.number }),
  );
  const amount = formatYen(invoice.totalJpy);

  return (
    <ListRow
      {...(isRefund ? refundAppearance : lineAppearances[line.itemKind])}
      title={title}
      subtitle={subtitle}
      aria-label={joinLabelParts(title, amount, subtitle)}
      trailing={
        <AppText
          variant="bodyStrong"
          color={isRefund ? colors.success : colors.foreground}
          isTabular
        >
          {amount}
        </AppText>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium, marginTop: spacing.screen },
});
