import { Chip } from '../../../components/Chip';
import { ChipStrip } from '../../../components/ChipStrip';
import { useLocale } from '../../../context/useLocale';
import { usePlaceStore } from '../../../hooks/useStores';

export function FavouriteChips({ onPress }) {
  const { t, localize } = useLocale();
  const favouritePlaces = usePlaceStore((state) => state.favouritePlaces);
  if (favouritePlaces.length === 0) return null;

  return (
    <ChipStrip>
      {favouritePlaces.map((place) => (
        <Chip
          key={place.id}
          icon="star"
          label={localize(place.name)}
          aria-label={t('plan.routesTo', { name: localize(place.name) })}
          onPress={() => onPress(place)}
        />
      ))}
    </ChipStrip>
  );
}
