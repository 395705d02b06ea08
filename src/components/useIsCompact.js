import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 680;

/** Returns true on a short screen, or when large text leaves as little room as one. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
