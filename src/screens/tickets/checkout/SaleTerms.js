import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { spacing } from '../../../styles/spacing';
import { getTokyoDate } from '../../../utils/tokyoTime';
import { useItemText } from '../useItemText';

/** When the card is charged, when the items arrive and how to refund them, with the seller's notice. */
export function SaleTerms({ offer, startDate, nowMs }) {
  const { t } = useLocale();
  const { formatRefundDeadline } = useItemText();
  const navigation = useNavigation();
  const refundTerms =
    startDate > getTokyoDate(nowMs)
      ? formatRefundDeadline({ firstDate: startDate })
      : t(`checkout.noRefund.${offer.kind}`);

  return (
    <View>
      <Caption>{t(`checkout.terms.${offer.kind}`, { refundTerms })}</Caption>
      <TextButton
        label={t('legal.commerceNotice')}
        onPress={() => navigation.navigate('LegalText', { document: 'commerceNotice' })}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.small },
});
