import { useLocale } from '../../context/useLocale';
import { useToday } from '../../hooks/useToday';
import { formatTime, getTokyoDate } from '../../utils/tokyoTime';

/**
 * Returns "Depart now", "Depart 14:00" or "Arrive by 17:00, Mon 3 May".
 *
 * @param {import('../../utils/itineraryResults').SearchTime} searchTime
 */
export function useSearchTimeLabel({ timeMs, arriveBy }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  if (timeMs === undefined) return t('plan.time.now');

  const date = getTokyoDate(timeMs);
  const label = t(arriveBy ? 'plan.time.arrival' : 'plan.time.departure', {
    time: formatTime(timeMs),
  });
  return date === today
    ? label
    : t('plan.time.dated', { label, date: formatDate(date, 'withWeekday') });
}
