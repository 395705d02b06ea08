import { FlatList, StyleSheet, View } from 'react-native';

import { describeMapItem } from './describeMapItem';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/spacing';
import { joinLabelParts, joinParts } from '../../../utils/joinParts';
import { listSuggestedItems } from '../../../utils/mapItems';
import { PoiThumbnail } from '../../shared/PoiThumbnail';
import { useOpeningText } from '../useOpeningText';

const CARD_SIZE = { width: 280, height: 80 };
const THUMBNAIL_SIZE = 62;
// The cards have a fixed height. The list view shows the same places at any text size.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

export const SUGGESTION_STRIP_HEIGHT = CARD_SIZE.height + spacing.medium;

/** Cards of points of interest in the visible part of the map. */
export function SuggestionStrip({ layers, viewport, onSelect }) {
  const poiItems = layers.groups.find(({ kind }) => kind === 'poi')?.items;
  if (!poiItems || !viewport) return layers.isLoading ? <SuggestionSkeleton /> : null;

  const items = listSuggestedItems(poiItems, viewport.bounds);
  return (
    <FlatList
      // A new first card starts the strip from its beginning.
      key={items[0]?.id}
      horizontal
      data={items}
      renderItem={({ item }) => <SuggestionCard item={item} onPress={() => onSelect(item)} />}
      initialNumToRender={3}
      snapToInterval={CARD_SIZE.width + spacing.small}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

function SuggestionCard({ item, onPress }) {
  const locale = useLocale();
  const opening = useOpeningText(item.poi);
  const name = locale.localize(item.name);
  const details = [describeMapItem(item, locale), locale.localize(item.poi.locality)];

  return (
    <Card
      aria-label={joinLabelParts(name, ...details, opening.label)}
      onPress={onPress}
      style={styles.card}
    >
      <PoiThumbnail poi={item.poi} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="label" {...TEXT_PROPS}>
          {name}
        </AppText>
        <Caption {...TEXT_PROPS}>{joinParts(...details)}</Caption>
        <AppText variant="tag" color={opening.color} {...TEXT_PROPS}>
          {opening.label}
        </AppText>
      </View>
    </Card>
  );
}

function SuggestionSkeleton() {
  return (
    <Skeleton style={[styles.strip, styles.content]}>
      <SkeletonBlock {...CARD_SIZE} radius={radii.card} />
      <SkeletonBlock {...CARD_SIZE} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, bottom: spacing.medium },
  content: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.screen },
  card: {
    ...CARD_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.small,
    borderColor: colors.outline,
  },
  texts: { flex: 1, gap: 2 },
});
