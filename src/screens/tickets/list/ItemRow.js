import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { itemStatusAppearances } from '../../../styles/ticketThemes';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { isPastItem } from '../../../utils/purchasedItems';
import { ItemThumbnail } from '../ItemThumbnail';
import { useItemText } from '../useItemText';

/** An upcoming or past ItemGroup. */
export function ItemRow({ group, onPress }) {
  const { t, localize } = useLocale();
  const { formatDates } = useItemText();
  const hasLargeText = useHasLargeText();
  const isPast = isPastItem(group);
  const name = localize(group.name);
  const status = t(`itemStatuses.${group.status}`);
  const summary = joinParts(
    formatDates(group),
    t(`ticketList.count.${group.kind}`, { count: group.count }),
  );

  return (
    <Card aria-label={joinLabelParts(name, summary, status)} onPress={onPress} style={styles.card}>
      {!hasLargeText && (
        <View style={isPast && styles.faded}>
          <ItemThumbnail area={group.area} poiId={group.poiId} size={60} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <Caption>{summary}</Caption>
        {isPast && (
          <Tag label={status} {...itemStatusAppearances[group.status]} style={styles.tag} />
        )}
      </View>
      <Icon name="chevron-forward" size={17} color={colors.foregroundTertiary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  faded: { opacity: 0.45 },
  texts: { flex: 1, gap: 1 },
  tag: { alignSelf: 'flex-start', marginTop: spacing.tiny },
});
