import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../styles/colors';
import { sizes } from '../../styles/spacing';
import {
  CAPTION_FONT_SIZE,
  CAPTION_HEIGHT,
  getMarkerDiameter,
  MAX_CAPTION_WIDTH,
} from '../../utils/markerSize';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const HALO_WIDTH = 8;
const MINI_PIN_FRAME_SIZE = 24;
const MAX_DISPLAYED_COUNT = 99;

/** Returns the side of the square around a marker's circle, which receives its presses. */
export function getMarkerFrameSize(marker) {
  // A larger frame would take the presses of the pins beside it. findPressedMarker adds the margin.
  if (marker.variant === 'miniPin') return MINI_PIN_FRAME_SIZE;
  return marker.isSelected ? getMarkerDiameter(marker) + 2 * HALO_WIDTH : sizes.touchTarget;
}

/** Returns the centre of a marker's circle, as fractions of the whole view. */
export function getMarkerAnchor(marker) {
  return { x: 0.5, y: getMarkerFrameSize(marker) / 2 / getMarkerHeight(marker) };
}

function getMarkerHeight(marker) {
  return getMarkerFrameSize(marker) + (marker.caption ? CAPTION_HEIGHT : 0);
}

/**
 * Google Maps draws this view into a bitmap, so nothing overflows it and its text does not scale.
 *
 * @param {{ marker: import('../../device/MapView').MapMarker }} props
 */
export function MarkerView({ marker }) {
  const { variant, color = colors.accent, icon, count, caption, isSelected } = marker;
  const diameter = getMarkerDiameter(marker);
  const frameSize = getMarkerFrameSize(marker);
  const hasHalo = isSelected || variant === 'currentLocation';

  return (
    // Android sizes the bitmap from the marker's first native child, so this one must not be flattened.
    <View collapsable={false} style={[styles.marker, { height: getMarkerHeight(marker) }]}>
      <View style={getCircleStyle(frameSize, hasHalo ? applyOpacity(color, 0.2) : undefined)}>
        <View
          style={[
            getCircleStyle(diameter, color),
            variant === 'dot' ? [styles.ring, { borderColor: color }] : styles.outline,
          ]}
        >
          {icon && <Icon name={icon} size={diameter / 2} color={colors.onAccent} />}
        </View>
        {variant === 'cluster' && <CountBadge count={count} />}
      </View>
      {caption ? (
        <AppText
          variant="tag"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.caption, !hasHalo && { marginTop: (diameter - frameSize) / 2 }]}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

function CountBadge({ count }) {
  return (
    <View style={styles.badge}>
      <AppText weight={700} color={colors.onAccent} allowFontScaling={false} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

function getCircleStyle(size, backgroundColor) {
  return [styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }];
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2, borderColor: colors.background },
  ring: { borderWidth: 3.5, backgroundColor: colors.background },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 3,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
  count: { fontSize: 10, lineHeight: 15, textAlign: 'center' },
  caption: {
    maxWidth: MAX_CAPTION_WIDTH,
    paddingHorizontal: 3,
    borderRadius: 5,
    backgroundColor: applyOpacity(colors.background, 0.55),
    fontSize: CAPTION_FONT_SIZE,
    overflow: 'hidden',
  },
});
