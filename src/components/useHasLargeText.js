import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** Returns true when the text is too large for the screen's width to fit things side by side. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
