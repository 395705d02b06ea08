import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';

/** Measures a map's area, and calls `children` with its size once that is known. */
export function MapFrame({ isInteractive = true, style, children }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="mapFrame"
      onLayout={handleLayout}
      style={[styles.frame, style ?? styles.fill, !isInteractive && styles.static]}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.mapWater, overflow: 'hidden' },
  fill: { flex: 1 },
  static: { pointerEvents: 'none' },
});
