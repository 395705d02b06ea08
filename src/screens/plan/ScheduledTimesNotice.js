import { Notice } from '../../components/Notice';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { OfflineBanner } from '../shared/OfflineBanner';

/** "Scheduled, not live", with the cause when that is a lost connection. */
export function ScheduledTimesNotice({ style }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const message = t('departures.notLive');
  if (isOffline) return <OfflineBanner message={message} style={style} />;
  return <Notice tone="warning" icon="time" title={message} style={style} />;
}
