import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { applyOpacity, colors } from '../styles/colors';
import { radii, sizes } from '../styles/spacing';

/** An icon on a tint of its own colour. */
export function IconTile({ icon, color = colors.accent, size = sizes.iconTile }) {
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: applyOpacity(color) }]}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
