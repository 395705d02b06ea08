import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { getPassVariant } from '../../utils/passVariants';
import { getLastRefundDate } from '../../utils/refundRules';
import { countDaysBetween, getTokyoDate, HOUR_MS } from '../../utils/tokyoTime';

const RELATIVE_DAY_KEYS = ['ticketList.today', 'ticketList.tomorrow'];

/** Returns the formatters for a PurchasedItem. */
export function useItemText() {
  const { t, formatDate, formatRelativeDate } = useLocale();
  const today = getTokyoDate(useServerClock(HOUR_MS));

  return {
    /** Formats the last valid date for the middle of a sentence: "tomorrow". */
    formatLastDay({ lastDate }) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, lastDate)];
      return key ? t(key) : formatDate(lastDate, 'short');
    },

    /** Formats the valid dates as "15 May – 16 May", or a single one as "Tomorrow". */
    formatDates({ firstDate, lastDate }) {
      if (firstDate === lastDate) return formatRelativeDate(firstDate, today);
      const [first, last] = [firstDate, lastDate].map((date) => formatDate(date, 'short'));
      return t('ticketList.dateRange', { first, last });
    },

    /** Formats a pass's modes as "Train + bus". An attraction ticket has none. */
    formatModes: ({ modes }) => modes && t(`passVariants.${getPassVariant(modes)}`),

    formatRefundDeadline: (item) =>
      t('refund.deadline', { date: formatDate(getLastRefundDate(item), 'withWeekday') }),
  };
}
