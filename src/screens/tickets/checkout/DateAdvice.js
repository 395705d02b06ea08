import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../context/useLocale';
import { usePurchasedItems } from '../../../hooks/usePurchasedItems';
import { findOverlappingPass, getLateStartAdvice } from '../../../utils/checkoutRules';
import { formatTimeOfDay } from '../../../utils/tokyoTime';
import { useItemText } from '../useItemText';

/** Warns of a start date that the buyer may regret. Neither warning blocks the purchase. */
export function DateAdvice({ offer, startDate, nowMs, onChange }) {
  const { t, localize, formatDate } = useLocale();
  const { formatDates } = useItemText();
  const lateStart = getLateStartAdvice(offer, startDate, nowMs);
  const overlappingPass = findOverlappingPass(usePurchasedItems(), offer, startDate);

  return (
    <>
      {lateStart && (
        <Notice
          icon="moon"
          title={t(`checkout.late.${offer.kind}.title`, {
            date: formatDate(lateStart.suggestedDate, 'withWeekday'),
          })}
          message={t(`checkout.late.${offer.kind}.message`, {
            time: lateStart.closingTime && formatTimeOfDay(lateStart.closingTime),
          })}
          onPress={() => onChange(lateStart.suggestedDate)}
        />
      )}
      {overlappingPass && (
        <Notice
          tone="warning"
          title={t('checkout.overlapTitle')}
          message={t('checkout.overlapMessage', {
            name: localize(overlappingPass.name),
            dates: formatDates(overlappingPass),
          })}
        />
      )}
    </>
  );
}
