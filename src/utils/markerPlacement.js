import { projectPosition } from './mapCamera';
import { MAX_CLUSTER_ZOOM } from './mapClusters';
import { sortByDistance } from './mapItems';
import {
  CAPTION_FONT_SIZE,
  CAPTION_HEIGHT,
  getMarkerDiameter,
  MAX_CAPTION_WIDTH,
} from './markerSize';
import { estimateTextWidth } from './textWidth';

/**
 * @typedef {import('./mapClusters').Cluster & {
 *   variant: 'pin' | 'cluster' | 'miniPin',
 *   caption?: string,
 *   isSelected?: boolean,
 * }} PlacedMarker
 */

export const MAX_MARKER_COUNT = 140;
/** Bus stops outnumber everything else, so they appear late, and as mini pins at first. */
const BUS_STOP_MIN_ZOOM = { miniPin: 11, pin: 13.5, caption: 15 };

/**
 * Chooses the markers of a viewport so that none overlap. In order of priority, a cluster gets a
 * pin if there is room, else a mini pin, else nothing until the visitor zooms in.
 *
 * @param {import('./mapClusters').Cluster[][]} clusterGroups In order of priority
 * @param {object} options
 * @param {import('./mapCamera').Camera} options.camera
 * @param {import('./mapItems').MapItem} [options.selectedItem] Always gets a pin and a caption
 * @param {(item: import('./mapItems').MapItem) => string} options.getCaption
 * @returns {PlacedMarker[]}
 */
export function placeMarkers(
  clusterGroups,
  { camera: { center, zoom }, selectedItem, getCaption },
) {
  const area = createOccupiedArea(zoom);
  const allowsDetail = ({ item }, detail) =>
    item.kind !== 'bus_stop' || clusterGroups.length === 1 || zoom >= BUS_STOP_MIN_ZOOM[detail];
  // Zooming in further would not separate what still overlaps here.
  const allowsOverlap = zoom > MAX_CLUSTER_ZOOM + 1;

  const selectedMarkers = selectedItem ? [createSelectedMarker(selectedItem, getCaption)] : [];
  for (const marker of selectedMarkers) {
    area.reserveCircle(marker);
    area.reserveCaption(marker);
  }

  const clusters = clusterGroups
    .flatMap((group) => sortByDistance(group, center))
    .filter(({ item, count }) => count > 1 || item.id !== selectedItem?.id)
    .filter((cluster) => allowsDetail(cluster, 'miniPin'))
    .slice(0, MAX_MARKER_COUNT - selectedMarkers.length);

  const pins = [];
  const miniPins = [];
  for (const cluster of clusters) {
    const pin = { ...cluster, variant: cluster.count > 1 ? 'cluster' : 'pin' };
    if (allowsDetail(pin, 'pin') && (area.reserveCircle(pin) || allowsOverlap)) pins.push(pin);
    else miniPins.push({ ...cluster, variant: 'miniPin' });
  }

  const captionedPins = pins.map((pin) => {
    const captionedPin = { ...pin, caption: getCaption(pin.item) };
    const isShortEnough = estimateCaptionWidth(captionedPin.caption) <= MAX_CAPTION_WIDTH;
    const hasCaption =
      isShortEnough && allowsDetail(pin, 'caption') && area.reserveCaption(captionedPin);
    return hasCaption ? captionedPin : pin;
  });
  return [...selectedMarkers, ...captionedPins, ...miniPins.filter(area.reserveCircle)];
}

function estimateCaptionWidth(caption) {
  return estimateTextWidth(caption, CAPTION_FONT_SIZE);
}

function createSelectedMarker(item, getCaption) {
  const { lat, lng } = item;
  return { item, count: 1, lat, lng, variant: 'pin', caption: getCaption(item), isSelected: true };
}

/** Each `reserve` function takes a marker's space and returns true, unless that space is taken. */
function createOccupiedArea(zoom) {
  const boxes = [];

  function reserveBox(box) {
    const isFree = boxes.every(
      ({ x, y, width, height }) =>
        Math.abs(x - box.x) >= (width + box.width) / 2 ||
        Math.abs(y - box.y) >= (height + box.height) / 2,
    );
    if (isFree) boxes.push(box);
    return isFree;
  }

  return {
    reserveCircle(marker) {
      const diameter = getMarkerDiameter(marker);
      return reserveBox({ ...projectPosition(marker, zoom), width: diameter, height: diameter });
    },

    reserveCaption(marker) {
      const { x, y } = projectPosition(marker, zoom);
      return reserveBox({
        x,
        y: y + (getMarkerDiameter(marker) + CAPTION_HEIGHT) / 2 + 1,
        width: estimateCaptionWidth(marker.caption),
        height: CAPTION_HEIGHT,
      });
    },
  };
}
