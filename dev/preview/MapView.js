import { MapDrawing } from './map/MapDrawing';
import { MapMarkers, TownLabels } from './map/MapOverlays';
import { usePreviewCamera } from './map/usePreviewCamera';
import { MapFrame } from '../../src/components/map/MapFrame';

const SURFACE_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
};

/**
 * A drawing of the peninsula in place of Google Maps. A drag pans; the wheel or a double click zooms.
 *
 * @param {import('../../src/device/MapView').MapViewProps} props
 */
export function MapView({ style, ...props }) {
  return (
    <MapFrame isInteractive={props.isInteractive} style={style}>
      {(size) => <PreviewMap size={size} {...props} />}
    </MapFrame>
  );
}

function PreviewMap({ size, ...props }) {
  const { markers = [], polylines = [], polygons = [], onMarkerPress, onPress } = props;
  const { zoom, toScreenPoint, getEventPosition, gestureHandlers } = usePreviewCamera(props, size);

  return (
    <div style={SURFACE_STYLE} {...gestureHandlers}>
      <MapDrawing
        zoom={zoom}
        toScreenPoint={toScreenPoint}
        polylines={polylines}
        polygons={polygons}
        onClick={(event) => onPress?.(getEventPosition(event))}
      />
      <TownLabels markers={markers} toScreenPoint={toScreenPoint} />
      <MapMarkers markers={markers} toScreenPoint={toScreenPoint} onPress={onMarkerPress} />
    </div>
  );
}
