import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/Caption';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { formatDistance } from '../../../utils/formatDistance';
import { joinParts } from '../../../utils/joinParts';
import { getDurationMin } from '../../../utils/leg';

const warningColors = { tight: colors.warning, missed: colors.danger };

/** Describes a walk, a transfer, or a walk that is a transfer. Without either it renders nothing. */
export function WalkDetails({ leg, transfer }) {
  const { t } = useLocale();
  if (!leg && !transfer) return null;

  const hasWarning = transfer !== undefined && transfer.status !== 'comfortable';
  return (
    <View style={styles.details}>
      <Caption>
        {joinParts(
          leg ? t('routeDetail.walk', { minutes: getDurationMin(leg) }) : t('routeDetail.change'),
          !transfer && leg.distanceMeters > 0 && formatDistance(leg.distanceMeters),
          transfer?.spareMin >= 0 && t('routeDetail.spareTime', { minutes: transfer.spareMin }),
        )}
      </Caption>
      {hasWarning && (
        <Tag
          icon="warning"
          color={warningColors[transfer.status]}
          label={t(`itinerary.transfer.${transfer.status}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start', gap: spacing.tiny, paddingVertical: spacing.tiny },
});
