import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '40%' },
});
