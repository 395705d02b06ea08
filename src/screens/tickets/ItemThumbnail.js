import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { usePois } from '../../hooks/usePois';
import { radii } from '../../styles/spacing';
import { getProductTheme } from '../../styles/ticketThemes';
import { PoiThumbnail } from '../shared/PoiThumbnail';

/** The venue's photo where the phone has it, or else a tile in the item's colours. */
export function ItemThumbnail({ area, poiId, size }) {
  const poi = usePois().data?.find(({ id }) => id === poiId);
  if (poi) return <PoiThumbnail poi={poi} size={size} />;

  const { gradient, ink } = getProductTheme({ area });
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <GradientFill gradient={gradient} direction="diagonal" />
      <Icon name="ticket" size={size * 0.46} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
