import { useLocale } from '../../context/useLocale';
import { useServerClock } from '../../hooks/useServerClock';
import { colors } from '../../styles/colors';
import { getOpeningStatus } from '../../utils/openingHours';
import { countDaysBetween, formatTimeOfDay, getTokyoDate } from '../../utils/tokyoTime';

/** Returns whether a point of interest is open now, as a label and its colour. */
export function useOpeningText(poi) {
  const { t, localize, formatDate } = useLocale();
  const nowMs = useServerClock();
  const status = getOpeningStatus(poi, nowMs);

  function formatNextOpening({ date, opens }) {
    const values = { date: formatDate(date, 'withWeekday'), time: formatTimeOfDay(opens) };
    const dayCount = countDaysBetween(getTokyoDate(nowMs), date);
    if (dayCount === 0) return t('openingHours.opensToday', values);
    return t(dayCount === 1 ? 'openingHours.opensTomorrow' : 'openingHours.opensOnDate', values);
  }

  switch (status.state) {
    case 'open':
      return {
        label: t('openingHours.openUntil', { time: formatTimeOfDay(status.closes) }),
        color: colors.success,
      };
    case 'openAllDay':
      return { label: t('openingHours.openAllDay'), color: colors.success };
    case 'opensLater':
      return { label: formatNextOpening(status), color: colors.warning };
    case 'closed':
      return { label: t('openingHours.closedToday'), color: colors.warning };
    case 'noFixedHours':
      return {
        label: localize(poi.hours) || t('openingHours.noFixedHours'),
        color: colors.foregroundSecondary,
      };
  }
}
