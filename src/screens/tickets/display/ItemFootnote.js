import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { formatYen } from '../../../utils/formatYen';
import { isPastItem } from '../../../utils/purchasedItems';

/** Says that a usable item works offline and, straight after its purchase, what was paid. */
export function ItemFootnote({ item, paidJpy }) {
  const { t } = useLocale();
  const message = t('ticketDisplay.worksOffline');

  if (isPastItem(item)) return null;
  if (paidJpy !== undefined) {
    const title = t('purchase.charged', { amount: formatYen(paidJpy) });
    return <Notice tone="success" title={title} message={message} />;
  }
  return (
    <Row style={styles.row}>
      <Icon name="cloud-done-outline" size={16} color={colors.foregroundSecondary} />
      <Caption style={styles.text}>{message}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
