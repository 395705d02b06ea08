import { createPersistedStore } from './createPersistedStore';

/**
 * A place from the API, or a position whose `id` is `lat,lng`.
 *
 * @typedef {Omit<Place, 'kind'> & { kind: Place['kind'] | 'current_location' | 'map_point' }} SelectedPlace
 * @typedef {import('../services/schema').components['schemas']['Place']} Place
 */

const MAX_RECENT_PLACE_COUNT = 8;

/** The places that the visitor has starred or recently chosen. */
export function createPlaceStore(storage) {
  return createPersistedStore({ storage, name: 'places', version: 1 }, (set) => ({
    /** @type {SelectedPlace[]} */
    favouritePlaces: [],
    /** @type {SelectedPlace[]} */
    recentPlaces: [],

    toggleFavourite: (place) =>
      set(({ favouritePlaces }) => ({
        favouritePlaces: favouritePlaces.some(({ id }) => id === place.id)
          ? removePlace(favouritePlaces, place)
          : [...favouritePlaces, place],
      })),

    addRecentPlace: (place) =>
      set(({ recentPlaces }) => ({
        recentPlaces: [place, ...removePlace(recentPlaces, place)].slice(0, MAX_RECENT_PLACE_COUNT),
      })),

    clearRecentPlaces: () => set({ recentPlaces: [] }),
  }));
}

function removePlace(places, place) {
  return places.filter(({ id }) => id !== place.id);
}
