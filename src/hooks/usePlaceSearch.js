import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useCurrentPosition } from './useCurrentPosition';
import { useDebouncedValue } from './useDebouncedValue';
import {
  MAX_PLACE_QUERY_LENGTH,
  PLACE_SEARCH_CACHE_TIME_MS,
  PLACE_SEARCH_DEBOUNCE_MS,
} from '../config/planning';
import { useDependencies } from '../context/DependenciesContext';
import { searchPlaces } from '../services/placeService';

/** The suggestions for a non-empty `text`. The previous ones stay until the next ones arrive. */
export function usePlaceSearch(text) {
  const { api } = useDependencies();
  const { position } = useCurrentPosition();
  const debouncedText = useDebouncedValue(text, PLACE_SEARCH_DEBOUNCE_MS);
  const query = [...debouncedText].slice(0, MAX_PLACE_QUERY_LENGTH).join('');

  return useQuery({
    queryKey: ['places', query, position],
    queryFn: ({ signal }) => searchPlaces(api, { query, ...position }, signal),
    placeholderData: keepPreviousData,
    gcTime: PLACE_SEARCH_CACHE_TIME_MS,
  });
}
