import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** Says that the layers are cached or incomplete, or nothing when they are neither. */
export function LayerStatus({ layers: { error, savedAt, retry }, style }) {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();

  if (isOffline) {
    const message = savedAt ? undefined : t('map.loadsOnReconnect');
    return <OfflineBanner savedAt={savedAt} message={message} style={style} />;
  }
  if (!error) return null;
  return <Notice tone="danger" title={t('map.layersFailed')} onPress={retry} style={style} />;
}
