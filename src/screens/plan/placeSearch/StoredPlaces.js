import { StyleSheet, View } from 'react-native';

import { PlaceList } from './PlaceList';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextButton } from '../../../components/TextButton';
import { useLocale } from '../../../context/useLocale';
import { usePlaceStore } from '../../../hooks/useStores';
import { sizes } from '../../../styles/spacing';
import { OfflineBanner } from '../../shared/OfflineBanner';

/** The favourites and recent places, shown until the visitor types. */
export function StoredPlaces({ field }) {
  const { t } = useLocale();
  const { favouritePlaces, recentPlaces, clearRecentPlaces } = usePlaceStore((state) => state);
  const favouriteIds = favouritePlaces.map(({ id }) => id);
  const otherRecentPlaces = recentPlaces.filter(({ id }) => !favouriteIds.includes(id));
  const isEmpty = favouritePlaces.length === 0 && recentPlaces.length === 0;

  return (
    <>
      <OfflineBanner message={t('places.needsConnection')} />
      <PlaceSection title={t('places.favourites')} places={favouritePlaces} field={field} />
      <PlaceSection
        title={t('places.recent')}
        places={otherRecentPlaces}
        field={field}
        action={
          <TextButton
            label={t('places.clear')}
            aria-label={t('places.clearRecent')}
            onPress={clearRecentPlaces}
          />
        }
      />
      {isEmpty && (
        <EmptyState
          icon="compass"
          title={t('places.intro.title')}
          message={t('places.intro.message')}
        />
      )}
    </>
  );
}

function PlaceSection({ title, action, places, field }) {
  if (places.length === 0) return null;
  return (
    <View>
      <Row isSpread style={styles.heading}>
        <SectionLabel>{title}</SectionLabel>
        {action}
      </Row>
      <PlaceList places={places} field={field} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
});
