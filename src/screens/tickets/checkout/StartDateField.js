import { Caption } from '../../../components/Caption';
import { DayStrip } from '../../../components/DayStrip';
import { FieldError } from '../../../components/FieldError';
import { SectionLabel } from '../../../components/SectionLabel';
import { useLocale } from '../../../context/useLocale';
import { isSoldForDate, listStartDates, MAX_DAYS_IN_ADVANCE } from '../../../utils/checkoutRules';
import { getLastValidDate } from '../../../utils/offer';

export function StartDateField({ offer, startDate, nowMs, errorKey, onChange }) {
  const { t, formatDate } = useLocale();
  const label = t(`checkout.dateLabel.${offer.kind}`);
  const dates = listStartDates(nowMs);
  const isClosed = (date) => !isSoldForDate(offer, date, nowMs);

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <DayStrip
        label={label}
        dates={dates}
        today={dates[0]}
        value={startDate}
        rangeEnd={errorKey ? startDate : getLastValidDate(offer, startDate)}
        isDateDisabled={isClosed}
        onChange={onChange}
      />
      {errorKey ? (
        <FieldError message={t(errorKey, { dayCount: MAX_DAYS_IN_ADVANCE })} />
      ) : (
        <Caption>
          {t(`checkout.validity.${offer.kind}`, {
            first: formatDate(startDate, 'withWeekday'),
            last: formatDate(getLastValidDate(offer, startDate), 'withWeekday'),
          })}
          {dates.some(isClosed) && ` ${t('checkout.closedDays')}`}
        </Caption>
      )}
    </>
  );
}
