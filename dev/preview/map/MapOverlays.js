import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { getMarkerFrameSize, MarkerView } from '../../../src/components/map/MarkerView';
import { useLocale } from '../../../src/context/useLocale';
import { colors } from '../../../src/styles/colors';
import { CAPTION_HEIGHT, getMarkerDiameter } from '../../../src/utils/markerSize';
import basemap from '../izuBasemap.json';

const LABEL_WIDTH = 90;
const LABEL_CLEARANCE = { x: 30, y: 10 };
const CAPTION_CLEARANCE = { x: 90, y: 44 };

/** The towns' names, except those that a marker would cover. */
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

  return basemap.labels.map((label) => {
    const { x, y } = toScreenPoint(label);
    if (isCovered({ x, y })) return null;
    return (
      <AppText
        key={label.name.en}
        aria-hidden
        variant="tag"
        align="center"
        color={colors.foregroundTertiary}
        style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - CAPTION_HEIGHT / 2 }]}
      >
        {localize(label.name)}
      </AppText>
    );
  });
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
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 11, pointerEvents: 'none' },
  marker: { position: 'absolute', alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  markerContent: { width: 'max-content', pointerEvents: 'none' },
});
