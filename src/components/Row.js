import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/spacing';

/** Lays its children out side by side. `isSpread` pushes the first and last to the edges. */
export function Row({
  gap = spacing.small,
  canWrap = false,
  isSpread = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        canWrap && styles.wrap,
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.tiny },
  spread: { justifyContent: 'space-between' },
});
