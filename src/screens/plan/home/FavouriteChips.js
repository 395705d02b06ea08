import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useLocale } from '../../../context/useLocale';
import { usePlaceStore } from '../../../hooks/useStores';
import { spacing } from '../../../styles/spacing';

export function FavouriteChips({ onPress }) {
  const { t, localize } = useLocale();
  const favouritePlaces = usePlaceStore((state) => state.favouritePlaces);
  if (favouritePlaces.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {favouritePlaces.map((place) => (
        <Chip
          key={place.id}
          icon="star"
          label={localize(place.name)}
          aria-label={t('plan.routesTo', { name: localize(place.name) })}
          onPress={() => onPress(place)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
