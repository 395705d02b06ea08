import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Stepper } from '../../../components/Stepper';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { MAX_QUANTITY, MIN_QUANTITY } from '../../../utils/checkoutRules';
import { formatCardExpiry, formatCardName, isCardExpired } from '../../../utils/paymentCard';

/** The quantity, and the card if one is saved. */
export function OrderOptions({ kind, quantity, card, nowMs, onChangeQuantity, onChangeCard }) {
  const { t } = useLocale();
  const quantityLabel = t(`checkout.quantityLabel.${kind}`);

  return (
    <RowGroup>
      <ListRow
        title={quantityLabel}
        subtitle={t(`checkout.quantityHint.${kind}`, { max: MAX_QUANTITY })}
        trailing={
          <Stepper
            label={quantityLabel}
            value={quantity}
            min={MIN_QUANTITY}
            max={MAX_QUANTITY}
            onChange={onChangeQuantity}
          />
        }
      />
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
