import { modeAppearances, poiCategoryIcons } from './appearances';
import { colors } from './colors';

export const mapLayerAppearances = {
  stops: modeAppearances.bus,
  pois: { icon: 'camera', color: colors.accent },
  bikes: { icon: 'bicycle', color: colors.bike },
  cars: { icon: 'car-sport', color: colors.car },
};

const appearanceByItemKind = {
  station: modeAppearances.train,
  bus_stop: modeAppearances.bus,
  bike: mapLayerAppearances.bikes,
  car: mapLayerAppearances.cars,
};

/** @param {import('../utils/mapItems').MapItem} item */
export function getMapItemAppearance({ kind, poiCategory }) {
  if (kind !== 'poi') return appearanceByItemKind[kind];
  return { icon: poiCategoryIcons[poiCategory], color: colors.accent };
}
