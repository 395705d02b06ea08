import { PlaceList } from './PlaceList';
import { Caption } from '../../../components/Caption';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { usePlaceSearch } from '../../../hooks/usePlaceSearch';
import { colors } from '../../../styles/colors';

export function PlaceSuggestions({ field, searchText }) {
  const { t, localize } = useLocale();
  const query = usePlaceSearch(searchText);
  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ items, attribution }) =>
        items.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('places.noMatch.title')}
            message={t('places.noMatch.message')}
          />
        ) : (
          <>
            <PlaceList places={items} field={field} searchText={searchText} />
            <Caption color={colors.foregroundTertiary}>
              {t('places.attribution', { provider: localize(attribution) })}
            </Caption>
          </>
        )
      }
    </QueryContent>
  );
}
