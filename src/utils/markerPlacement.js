import { groupBy } from './groupBy';
import { sortByDistance } from './mapItems';
import { createMarkerSpace } from './markerSpace';

/**
 * @typedef {import('./mapClusters').Cluster & {
 *   variant: 'pin' | 'cluster' | 'miniPin',
 *   caption?: string,
 *   isSelected?: boolean,
 * }} PlacedMarker
 */

const MAX_CLUSTER_COUNT = 140;

/** A lower `rank` is placed first. Landmarks get their captions before any other kind gets a pin. */
const ruleByItemKind = {
  station: { rank: 0, isLandmark: true, minZoom: {} },
  poi: { rank: 1, isLandmark: true, minZoom: {} },
  car: { rank: 2, isLandmark: false, minZoom: { pin: 11.5, caption: 15 } },
  bike: { rank: 3, isLandmark: false, minZoom: { pin: 11.5, caption: 15 } },
  bus_stop: { rank: 4, isLandmark: false, minZoom: { miniPin: 11, pin: 13.5, caption: 15 } },
};

/**
 * Chooses the markers of a viewport so that none overlap. An item whose pin has no room at its own
 * position gets a mini pin beside the pin that is there.
 *
 * @param {{ kind: string, clusterIndex: ReturnType<typeof import('./mapClusters').createClusterIndex> }[]} groups
 * @param {object} options
 * @param {import('./mapCamera').Viewport} options.viewport
 * @param {import('./mapItems').MapItem} [options.selectedItem] Always gets a pin and a caption
 * @param {(item: import('./mapItems').MapItem) => string} options.getCaption
 * @returns {PlacedMarker[]}
 */
export function placeMarkers(groups, { viewport, selectedItem, getCaption }) {
  const space = createMarkerSpace(viewport, getCaption);
  // The minimum zoom levels only keep other kinds from crowding out the points of interest.
  const hasPois = groups.some(({ kind }) => kind === 'poi');
  const allowsDetail = (cluster, detail) =>
    !hasPois || viewport.zoom >= (getRule(cluster).minZoom[detail] ?? 0);

  const selectedPins = selectedItem
    ? [placeSelectedPin(space, selectedItem, getCaption(selectedItem))]
    : [];
  const clusters = groups
    .flatMap(({ clusterIndex }) => clusterIndex.listClusters(viewport))
    .filter(({ item, count }) => count > 1 || item.id !== selectedItem?.id)
    .filter((cluster) => allowsDetail(cluster, 'miniPin'));
  const nearestClusters = sortByDistance(clusters, viewport.center).slice(0, MAX_CLUSTER_COUNT);

  const tiers = groupBy(
    nearestClusters.sort(compareByPriority),
    (cluster) => getRule(cluster).isLandmark,
  );
  return [...selectedPins, ...tiers.flatMap(({ items }) => placeTier(space, items, allowsDetail))];
}

/** Places pins, then their captions, then mini pins for the clusters that remain. */
function placeTier(space, clusters, allowsDetail) {
  const pins = [];
  const remainingClusters = [];
  for (const cluster of clusters) {
    const pin = allowsDetail(cluster, 'pin') && placePin(space, cluster);
    if (pin) pins.push(pin);
    else remainingClusters.push(cluster);
  }

  const captionedPins = pins.map((pin) => {
    const isNamed = allowsDetail(pin, 'caption') && (pin.count === 1 || pin.item.kind === 'poi');
    return (isNamed && space.placeCaption(pin)) || pin;
  });
  const miniPins = remainingClusters
    .map((cluster) => space.placeNearby({ ...cluster, variant: 'miniPin' }))
    .filter(Boolean);
  return [...captionedPins, ...miniPins];
}

function getRule({ item }) {
  return ruleByItemKind[item.kind];
}

/** The order does not depend on the camera, so a drag does not rearrange the markers. */
function compareByPriority(first, second) {
  return (
    getRule(first).rank - getRule(second).rank ||
    second.count - first.count ||
    first.lat - second.lat
  );
}

/** Several items have no one position, so their pin can give way. */
function placePin(space, cluster) {
  if (cluster.count > 1) return space.placeNearby({ ...cluster, variant: 'cluster' });
  return space.placeExactly({ ...cluster, variant: 'pin' });
}

function placeSelectedPin(space, item, caption) {
  const pin = { item, count: 1, lat: item.lat, lng: item.lng, variant: 'pin', isSelected: true };
  space.placeExactly(pin);
  space.placeCaption(pin);
  return { ...pin, caption };
}
