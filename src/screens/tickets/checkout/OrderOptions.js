import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Stepper } from '../../../components/Stepper';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { MAX_QUANTITY, MIN_QUANTITY } from '../../../utils/checkoutRules';
import { formatCardExpiry, formatCardName, isCardExpired } from '../../../utils/paymentCard';

// With large text, the stepper moves under its label.
const MIN_LABEL_WIDTH = 96;

/** The quantity, and the card if one is saved. */
export function OrderOptions({ kind, quantity, card, nowMs, onChangeQuantity, onChangeCard }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const quantityLabel = t(`checkout.quantityLabel.${kind}`);

  return (
    <RowGroup>
      <Row canWrap style={styles.quantityRow}>
        <View style={[styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{quantityLabel}</AppText>
          <Caption>{t(`checkout.quantityHint.${kind}`, { max: MAX_QUANTITY })}</Caption>
        </View>
        <Stepper
          label={quantityLabel}
          value={quantity}
          min={MIN_QUANTITY}
          max={MAX_QUANTITY}
          onChange={onChangeQuantity}
        />
      </Row>
      {card && (
        <CardRow card={card} isExpired={isCardExpired(card, nowMs)} onChange={onChangeCard} />
      )}
    </RowGroup>
  );
}

function CardRow({ card, isExpired, onChange }) {
  const { t } = useLocale();
  return (
    <ListRow
      icon="card"
      iconColor={isExpired ? colors.danger : colors.train}
      title={formatCardName(card)}
      subtitle={t(isExpired ? 'paymentProfile.expiredOn' : 'paymentProfile.expiresOn', {
        expiry: formatCardExpiry(card),
      })}
      trailing={
        <TextButton
          label={t('checkout.change')}
          aria-label={t('checkout.changeCard')}
          onPress={onChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  quantityRow: { paddingVertical: 10 },
  label: { flex: 1, gap: 1 },
});
