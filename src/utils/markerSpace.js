import { projectPosition, unprojectPoint } from './mapCamera';
import {
  CAPTION_FONT_SIZE,
  CAPTION_HEIGHT,
  getMarkerDiameter,
  MAX_CAPTION_WIDTH,
} from './markerSize';
import { estimateTextWidth } from './textWidth';
import { REGION_BOUNDS } from '../config/region';

const REGION_CENTER_LNG = (REGION_BOUNDS.west + REGION_BOUNDS.east) / 2;
const NO_OFFSET = { x: 0, y: 0 };
// 0 points inland, which keeps the pins of a coastal town out of the sea.
const OFFSET_ANGLES_DEGREES = [0, -45, 45, -90, 90, -135, 135, 180];
const NEARBY_OFFSETS = [13, 26, 38].flatMap((distance) =>
  OFFSET_ANGLES_DEGREES.map((degrees) => ({
    x: distance * Math.cos((degrees * Math.PI) / 180),
    y: distance * Math.sin((degrees * Math.PI) / 180),
  })),
);

/**
 * Tracks the space that a viewport's markers take. Each method reserves space and returns the
 * marker as placed, or returns undefined when there is no room.
 *
 * @param {import('./mapCamera').Viewport} viewport
 * @param {(item: import('./mapItems').MapItem) => string} getCaption
 */
export function createMarkerSpace({ center, zoom, size }, getCaption) {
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

  function placeAtFirstFreeOffset(marker, offsets) {
    const origin = projectPosition(marker, zoom);
    const diameter = getMarkerDiameter(marker);
    const inlandSign = marker.lng < REGION_CENTER_LNG ? 1 : -1;
    for (const offset of offsets) {
      const box = {
        x: origin.x + inlandSign * offset.x,
        y: origin.y + offset.y,
        width: diameter,
        height: diameter,
      };
      if (reserveBox(box)) return { ...marker, ...unprojectPoint(box, zoom) };
    }
  }

  return {
    placeExactly: (marker) => placeAtFirstFreeOffset(marker, [NO_OFFSET]),

    placeNearby: (marker) => placeAtFirstFreeOffset(marker, [NO_OFFSET, ...NEARBY_OFFSETS]),

    placeCaption(marker) {
      const caption = getCaption(marker.item);
      const { x, y } = projectPosition(marker, zoom);
      const width = estimateTextWidth(caption, CAPTION_FONT_SIZE);
      const isClipped = Math.abs(x - projectPosition(center, zoom).x) > (size.width - width) / 2;
      if (isClipped || width > MAX_CAPTION_WIDTH) return undefined;

      const captionY = y + (getMarkerDiameter(marker) + CAPTION_HEIGHT) / 2 + 1;
      const isFree = reserveBox({ x, y: captionY, width, height: CAPTION_HEIGHT });
      return isFree ? { ...marker, caption } : undefined;
    },
  };
}
