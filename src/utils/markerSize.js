export const CAPTION_FONT_SIZE = 11;
export const CAPTION_HEIGHT = 16;
export const MAX_CAPTION_WIDTH = 168;

const SELECTED_PIN_DIAMETER = 50;
const diameterByVariant = { pin: 32, cluster: 36, dot: 14, miniPin: 13, currentLocation: 16 };

/** @param {import('../device/MapView').MapMarker} marker */
export function getMarkerDiameter({ variant = 'pin', isSelected }) {
  return isSelected && variant === 'pin' ? SELECTED_PIN_DIAMETER : diameterByVariant[variant];
}
