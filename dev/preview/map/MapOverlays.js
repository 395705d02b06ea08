import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { getMarkerFrameSize, MarkerView } from '../../../src/components/map/MarkerView';
import { useLocale } from '../../../src/context/useLocale';
import { colors } from '../../../src/styles/colors';
import {
  CAPTION_FONT_SIZE,
  CAPTION_HEIGHT,
  getMarkerDiameter,
} from '../../../src/utils/markerSize';
import { estimateTextWidth } from '../../../src/utils/textWidth';
import basemap from '../izuBasemap.json';

const LABEL_WIDTH = 90;
const LABEL_GAP = 6;
const LABEL_CLEARANCE = { x: 30, y: 10 };
const CAPTION_CLEARANCE = { x: 90, y: 44 };

/** The towns' names, except those that a marker or an earlier name would cover. */
export function TownLabels({ markers, toScreenPoint }) {
  const { localize } = useLocale();

  function isCovered(point) {
    return markers.some((marker) => {
      const { x, y } = toScreenPoint(marker);
      const [distanceX, offsetY] = [Math.abs(point.x - x), point.y - y];
      const radius = getMarkerDiameter(marker) / 2;
      const isUnderCircle =
        distanceX < LABEL_CLEARANCE.x + radius && Math.abs(offsetY) < LABEL_CLEARANCE.y + radius;
      const isUnderCaption =
        distanceX < CAPTION_CLEARANCE.x && offsetY > 0 && offsetY < CAPTION_CLEARANCE.y;
      return isUnderCircle || (marker.caption && isUnderCaption);
    });
  }

  const labels = [];
  for (const town of basemap.labels) {
    const text = localize(town.name);
    const label = {
      ...toScreenPoint(town),
      text,
      width: estimateTextWidth(text, CAPTION_FONT_SIZE),
    };
    if (!isCovered(label) && !labels.some((other) => hasOverlap(label, other))) labels.push(label);
  }

  return labels.map(({ x, y, text }) => (
    <AppText
      key={text}
      aria-hidden
      variant="tag"
      align="center"
      color={colors.foregroundTertiary}
      style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - CAPTION_HEIGHT / 2 }]}
    >
      {text}
    </AppText>
  ));
}

function hasOverlap(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) < CAPTION_HEIGHT
  );
}

export function MapMarkers({ markers, toScreenPoint, onPress }) {
  return markers.map((marker) => {
    const { x, y } = toScreenPoint(marker);
    const size = getMarkerFrameSize(marker);
    const Container = onPress ? Pressable : View;
    return (
      <Container
        key={marker.id}
        role={onPress ? 'button' : 'img'}
        aria-label={marker.label}
        aria-hidden={!marker.label}
        onPress={() => onPress(marker)}
        style={[
          styles.marker,
          { left: x - size / 2, top: y - size / 2, width: size, height: size },
          marker.variant === 'currentLocation' && styles.passive,
        ]}
      >
        <View aria-hidden style={styles.markerContent}>
          <MarkerView marker={marker} />
        </View>
      </Container>
    );
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    fontSize: CAPTION_FONT_SIZE,
    pointerEvents: 'none',
  },
  marker: { position: 'absolute', alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  markerContent: { width: 'max-content', pointerEvents: 'none' },
});
