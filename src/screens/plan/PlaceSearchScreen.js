import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceSuggestions } from './placeSearch/PlaceSuggestions';
import { PositionActions } from './placeSearch/PositionActions';
import { SearchHeader } from './placeSearch/SearchHeader';
import { StoredPlaces } from './placeSearch/StoredPlaces';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { useLocale } from '../../context/useLocale';
import { spacing } from '../../styles/spacing';

export function PlaceSearchScreen({ route }) {
  const { field } = route.params;
  const { t } = useLocale();
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <Screen>
      <SearchHeader
        label={t(`places.search.${field}`)}
        hasText={text !== ''}
        onChangeText={setText}
      />
      <ScreenContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <PositionActions field={field} />
        {searchText === '' ? (
          <StoredPlaces field={field} />
        ) : (
          <PlaceSuggestions field={field} searchText={searchText} />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.small, paddingTop: 0 },
});
