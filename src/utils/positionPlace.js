// About one metre.
const COORDINATE_DIGIT_COUNT = 5;

/**
 * @param {'current_location' | 'map_point'} kind
 * @param {import('./geo').Position} position
 * @param {import('i18next').TFunction} t Names the place in both languages
 * @returns {import('../stores/placeStore').SelectedPlace}
 */
export function createPositionPlace(kind, { lat, lng }, t) {
  const getName = (language) => t(`places.kinds.${kind}`, { lng: language });
  return {
    id: `${lat.toFixed(COORDINATE_DIGIT_COUNT)},${lng.toFixed(COORDINATE_DIGIT_COUNT)}`,
    kind,
    name: { en: getName('en'), ja: getName('ja') },
    lat,
    lng,
  };
}
