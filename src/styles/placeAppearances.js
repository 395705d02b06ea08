import { modeAppearances, poiCategoryIcons } from './appearances';
import { colors } from './colors';

const appearancesByKind = {
  station: modeAppearances.train,
  bus_stop: modeAppearances.bus,
  current_location: { icon: 'navigate', color: colors.accent },
  map_point: { icon: 'location', color: colors.accent },
};

/** @param {import('../stores/placeStore').SelectedPlace} place */
export function getPlaceAppearance({ kind, poiCategory }) {
  if (kind !== 'poi') return appearancesByKind[kind];
  return { icon: poiCategoryIcons[poiCategory] ?? 'location', color: colors.accent };
}
