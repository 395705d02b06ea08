import { isInsideBounds } from './geo';
import { groupBy } from './groupBy';
import { projectPosition } from './mapCamera';
import { convertPoiToPlace, convertStopToPlace } from './placeConversion';

/** @typedef {import('../services/schema').components['schemas']} Schemas */

/**
 * Anything that has a pin. The item of a stop is also a Place.
 *
 * @typedef {Omit<Schemas['Place'], 'kind'> & {
 *   kind: keyof typeof layerByItemKind,
 *   poi?: Schemas['Poi'],
 *   mobilityStation?: Schemas['MobilityStation'],
 * }} MapItem
 */

export const layerByItemKind = {
  poi: 'pois',
  station: 'stops',
  bike: 'bikes',
  car: 'cars',
  bus_stop: 'stops',
};

const POI_KIND_ORDER = ['ticket', 'discount', 'info'];
const MAX_SUGGESTION_COUNT = 12;

/**
 * @param {{ pois?: Schemas['Poi'][], stops?: Schemas['Stop'][], mobilityStations?: Schemas['MobilityStation'][] }} layers
 * @returns {{ kind: MapItem['kind'], items: MapItem[] }[]} Points of interest with an offer come first
 */
export function groupMapItems({ pois = [], stops = [], mobilityStations = [] }) {
  const items = [
    ...sortByNumber(pois, ({ kind }) => POI_KIND_ORDER.indexOf(kind)).map(createPoiItem),
    ...stops.map(convertStopToPlace),
    ...mobilityStations.map(createMobilityStationItem),
  ];
  return Object.keys(layerByItemKind)
    .map((kind) => ({ kind, items: items.filter((item) => item.kind === kind) }))
    .filter((group) => group.items.length > 0);
}

function createPoiItem(poi) {
  return { ...convertPoiToPlace(poi), poi };
}

function createMobilityStationItem(mobilityStation) {
  const { id, name, lat, lng, operator } = mobilityStation;
  return { id, kind: operator.startsWith('car') ? 'car' : 'bike', name, lat, lng, mobilityStation };
}

/** Returns the items nearest first. */
export function sortByDistance(items, position) {
  const origin = projectPosition(position, 0);
  return sortByNumber(items, (item) => {
    const { x, y } = projectPosition(item, 0);
    return Math.hypot(x - origin.x, y - origin.y);
  });
}

/** Returns a varied choice of the points of interest inside `bounds`: one of each category first. */
export function listSuggestedItems(poiItems, bounds) {
  const visibleItems = poiItems.filter((item) => isInsideBounds(item, bounds));
  const rankedItems = groupBy(visibleItems, (item) => item.poiCategory).flatMap(({ items }) =>
    items.map((item, rank) => ({ item, rank })),
  );
  return sortByNumber(rankedItems, ({ rank }) => rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ item }) => item);
}

function sortByNumber(values, getNumber) {
  return values
    .map((value) => ({ value, number: getNumber(value) }))
    .sort((first, second) => first.number - second.number)
    .map(({ value }) => value);
}
