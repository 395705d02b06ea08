import { colors } from './colors';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/** @type {Record<Schemas['LegMode'], { icon: string, color: string }>} */
export const modeAppearances = {
  walk: { icon: 'walk', color: colors.foregroundSecondary },
  bus: { icon: 'bus', color: colors.bus },
  train: { icon: 'train', color: colors.train },
  shuttle: { icon: 'car', color: colors.shuttle },
};

/** @type {Record<Schemas['PoiCategory'], string>} */
export const poiCategoryIcons = {
  aquarium: 'fish',
  beach: 'sunny',
  coast: 'boat',
  garden: 'flower',
  historic: 'library',
  hot_spring: 'flame',
  market: 'storefront',
  museum: 'color-palette',
  shrine: 'leaf',
  temple: 'bonfire',
  theme_park: 'balloon',
  viewpoint: 'camera',
  waterfall: 'water',
  zoo: 'paw',
};
