import { toEpochMs } from '../../utils/tokyoTime';
import { AlertNotices } from '../shared/AlertNotices';

/** The alerts on any leg of `itineraries`, and the operator's notices for their times, once each. */
export function ItineraryAlerts({ itineraries, style }) {
  const alertIds = itineraries.flatMap(({ legs }) => legs).flatMap((leg) => leg.alertIds);
  const noticePeriod = {
    start: Math.min(...itineraries.map(({ depart }) => toEpochMs(depart))),
    end: Math.max(...itineraries.map(({ arrive }) => toEpochMs(arrive))),
  };
  return <AlertNotices alertIds={alertIds} noticePeriod={noticePeriod} style={style} />;
}
