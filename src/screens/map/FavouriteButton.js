import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../context/useLocale';
import { usePlaceStore } from '../../hooks/useStores';
import { colors } from '../../styles/colors';

export function FavouriteButton({ place }) {
  const { t } = useLocale();
  const toggleFavourite = usePlaceStore((state) => state.toggleFavourite);
  const isFavourite = usePlaceStore((state) =>
    state.favouritePlaces.some(({ id }) => id === place.id),
  );

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? colors.accent : colors.foreground}
      label={t(isFavourite ? 'map.removeFavourite' : 'map.addFavourite')}
      onPress={() => toggleFavourite(place)}
    />
  );
}
