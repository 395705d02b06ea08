import { colors } from '../../../styles/colors';
import { getDepartureStatus } from '../../../utils/departures';
import { joinLabelParts } from '../../../utils/joinParts';
import { formatTime } from '../../../utils/tokyoTime';

/** Returns the props of DepartureTime, and the same facts as a screen reader's `label`. */
export function describeDepartureTime(departure, nowMs, t) {
  const status = getDepartureStatus(departure, nowMs);
  const scheduledTime = formatTime(departure.scheduled);
  const onTime = {
    color: colors.success,
    isLive: true,
    label: joinLabelParts(scheduledTime, t('departures.onTime')),
  };

  switch (status.state) {
    case 'scheduled': {
      const detail = departure.approximate ? t('departures.approximate') : undefined;
      return { value: scheduledTime, detail, label: joinLabelParts(scheduledTime, detail) };
    }
    case 'onTime':
      return { ...onTime, value: scheduledTime, detail: t('departures.onTime') };
    case 'imminent': {
      const minutes = status.remainingMin;
      const value = minutes === 0 ? t('departures.now') : t('departures.countdown', { minutes });
      return { ...onTime, value, detail: scheduledTime };
    }
    case 'delayed':
    case 'early': {
      const value = formatTime(departure.realtime);
      const count = status.differenceMin;
      return {
        value,
        color: colors.warning,
        isLive: true,
        replacedTime: scheduledTime,
        detail: t(`departures.${status.state}`, { minutes: count }),
        label: joinLabelParts(value, t(`departures.spoken.${status.state}`, { count })),
      };
    }
    case 'cancelled':
      return {
        value: t('departures.cancelled'),
        variant: 'label',
        color: colors.danger,
        replacedTime: scheduledTime,
        label: joinLabelParts(scheduledTime, t('departures.cancelled')),
      };
  }
}
