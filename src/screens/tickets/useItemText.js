import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { countDaysBetween, getTokyoDate, HOUR_MS } from '../../utils/tokyoTime';

const RELATIVE_DAY_KEYS = ['ticketList.today', 'ticketList.tomorrow'];

/** Returns the formatters for a PurchasedItem. */
export function useItemText() {
  const { t, formatDate } = useLocale();
  const today = getTokyoDate(useServerClock(HOUR_MS));

  return {
    /** Formats the last valid date for the middle of a sentence: "tomorrow". */
    formatLastDay({ lastDate }) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, lastDate)];
      return key ? t(key) : formatDate(lastDate, 'short');
    },
  };
}
