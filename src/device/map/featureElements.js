import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';

import { getMarkerAnchor, MarkerView } from '../../components/map/MarkerView';
import { applyOpacity } from '../../styles/colors';
import { mapShapeStyle } from '../../styles/mapStyle';

export const MARKER_TRACKING_MS = 500;
// Android measures a dash pattern in pixels, and iOS in metres.
const DASH_PATTERN = Platform.select({ android: [12, 12], ios: [20, 16] });

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** @param {import('../MapView').MapViewProps} props */
export function createFeatureElements({
  polygons = [],
  polylines = [],
  markers = [],
  onMarkerPress,
}) {
  return [
    ...polygons.map((polygon) => <GooglePolygon key={`polygon:${polygon.id}`} {...polygon} />),
    ...polylines.map((polyline) => (
      <GooglePolyline key={`polyline:${polyline.id}`} {...polyline} />
    )),
    ...markers.map((marker) => (
      <GoogleMarker key={getMarkerKey(marker)} marker={marker} onPress={onMarkerPress} />
    )),
  ];
}

/** A drawn marker ignores changes to its view, so a new appearance mounts a new marker. */
function getMarkerKey({ id, variant, color, icon, count, caption, isSelected }) {
  return JSON.stringify([id, variant, color, icon, count, caption, isSelected]);
}

function GoogleMarker({ marker, onPress }) {
  // A marker that tracks view changes redraws its bitmap continuously.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), MARKER_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={toCoordinate(marker)}
      anchor={getMarkerAnchor(marker)}
      tracksViewChanges={!isDrawn}
      onPress={() => onPress?.(marker)}
    >
      <MarkerView marker={marker} />
    </Marker>
  );
}

function GooglePolyline({ positions, color, isDashed, width }) {
  return (
    <Polyline
      coordinates={positions.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width ?? (isDashed ? mapShapeStyle.dashedLineWidth : mapShapeStyle.lineWidth)}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

/** The outline is a polyline, because a Google polygon has no dash pattern on iOS. */
function GooglePolygon({ positions, color }) {
  return (
    <>
      <Polygon
        coordinates={positions.map(toCoordinate)}
        fillColor={applyOpacity(color, mapShapeStyle.fillOpacity)}
        strokeColor={applyOpacity(color, mapShapeStyle.fillOpacity)}
      />
      <GooglePolyline
        positions={[...positions, positions[0]]}
        color={color}
        width={mapShapeStyle.outlineWidth}
        isDashed
      />
    </>
  );
}
