import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';
import { usePurchase } from '../../hooks/usePurchase';
import { colors } from '../../styles/colors';
import { sizes } from '../../styles/spacing';
import { ApiError, getErrorMessage } from '../../utils/apiError';
import { formatYen } from '../../utils/formatYen';

/** Says whether the latest purchase moved money. A result stays until it is dismissed. */
export function PurchaseNotice() {
  const { t, localize } = useLocale();
  const { purchase, dismissResult } = usePurchase();
  if (!purchase) return null;

  const { status, name, request, refusal } = purchase;
  const values = { name: localize(name), amount: formatYen(request.expectedTotalJpy) };
  const message = t(`purchase.notice.${status}`, values);
  if (status === 'pending') {
    return (
      <Notice tone="warning" icon="hourglass" title={t('purchase.checking')} message={message} />
    );
  }

  return (
    <View style={styles.container}>
      <Notice
        tone={refusal ? 'danger' : 'success'}
        title={refusal ? getRefusalTitle(refusal, t) : t('purchase.complete')}
        message={message}
        style={styles.notice}
      />
      <IconButton
        icon="close"
        label={t('purchase.dismiss')}
        color={colors.foregroundSecondary}
        onPress={dismissResult}
        style={styles.dismissButton}
      />
    </View>
  );
}

function getRefusalTitle(refusal, t) {
  if (refusal.field === 'startDate') return t('purchase.refusals.startDate');
  const defaultValue = getErrorMessage(new ApiError(refusal), t);
  return t(`purchase.refusals.${refusal.code}`, { defaultValue });
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  notice: { paddingRight: sizes.touchTarget },
  dismissButton: { position: 'absolute', right: 0, borderWidth: 0, backgroundColor: 'transparent' },
});
