import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Spinner } from '../../../components/Spinner';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { sizes } from '../../../styles/spacing';

const colorByStatus = {
  idle: colors.accent,
  loading: colors.accent,
  failed: colors.danger,
  exhausted: colors.foregroundTertiary,
};

/**
 * Loads the earlier or later itineraries.
 *
 * @param {{ direction: 'earlier' | 'later', icon: string, pager: import('../../../hooks/useItineraryResults').Pager | null }} props
 */
export function PageButton({ direction, icon, pager }) {
  const { t } = useLocale();
  if (!pager) return null;

  const { status, loadPage } = pager;
  const color = colorByStatus[status];
  return (
    <PressableScale
      aria-busy={status === 'loading'}
      disabled={!loadPage}
      onPress={loadPage}
      style={styles.button}
    >
      {status === 'loading' && <Spinner size={15} />}
      {loadPage && <Icon name={status === 'failed' ? 'refresh' : icon} size={15} color={color} />}
      <Caption weight={600} color={color} style={styles.label}>
        {t(`routeResults.${direction}.${status === 'loading' ? 'idle' : status}`)}
      </Caption>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
