import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useServerClock } from '../../hooks/useServerClock';
import { useClockStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { joinParts } from '../../utils/joinParts';
import { formatTime, getTokyoDate } from '../../utils/tokyoTime';

/**
 * "You're offline", or nothing while online.
 *
 * @param {object} props
 * @param {number | null} [props.savedAt] The cached content's age by the phone's clock: a query's `dataUpdatedAt`
 * @param {string} [props.message] What cannot be done
 */
export function OfflineBanner({ savedAt, message, style }) {
  const { t, formatDate } = useLocale();
  const { isOffline } = useConnectivity();
  const offsetMs = useClockStore((state) => state.offsetMs);
  const today = getTokyoDate(useServerClock());
  if (!isOffline) return null;

  function formatSavedAt(instant) {
    const date = getTokyoDate(instant);
    const values = { time: formatTime(instant), date: formatDate(date, 'short') };
    return t(date === today ? 'offline.savedAt' : 'offline.savedOn', values);
  }
  const detail = joinParts(savedAt && formatSavedAt(savedAt + offsetMs), message);

  return (
    <Row accessible role="status" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size={18} color={colors.warning} />
      <Caption style={styles.text}>
        <AppText variant="label">{t('offline.title')}</AppText>
        {detail && ` · ${detail}`}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.medium,
    paddingVertical: 11,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceControl,
  },
  text: { flex: 1 },
});
