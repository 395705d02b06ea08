import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { createFeatureElements, toCoordinate } from './map/featureElements';
import { useAppendOnlyOrder } from './map/useAppendOnlyOrder';
import { useNativeMapKey } from './map/useNativeMapKey';
import { MapFrame } from '../components/map/MapFrame';
import { useTargetCamera } from '../components/map/useTargetCamera';
import { colors } from '../styles/colors';
import { googleMapStyle } from '../styles/mapStyle';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '../utils/mapCamera';

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {'pin' | 'miniPin' | 'cluster' | 'dot' | 'currentLocation'} [variant] Defaults to `pin`. A `dot` is a ring on a line
 * @property {string} [color]
 * @property {string} [icon] A pin's Ionicons name
 * @property {number} [count] A cluster's size
 * @property {string} [caption] Text under the marker
 * @property {string} [label] For screen readers
 * @property {boolean} [isSelected]
 */

/**
 * @typedef {object} MapViewProps
 * @property {import('../utils/geo').Bounds} bounds The camera fits these, and again when their values change
 * @property {import('../utils/mapCamera').Camera} [camera] Overrides `bounds`. Each new object moves the camera
 * @property {{ top?: number, bottom?: number }} [padding] Edges that other views cover
 * @property {MapMarker[]} [markers]
 * @property {{ id: string, positions: import('../utils/geo').Position[], color: string, isDashed?: boolean }[]} [polylines]
 * @property {{ id: string, positions: import('../utils/geo').Position[], color: string }[]} [polygons]
 * @property {boolean} [isInteractive] Defaults to true
 * @property {(marker: MapMarker) => void} [onMarkerPress]
 * @property {(position: import('../utils/geo').Position) => void} [onPress]
 * @property {(viewport: import('../utils/mapCamera').Viewport) => void} [onViewportChange]
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/** @param {MapViewProps} props */
export function MapView({ style, ...props }) {
  return (
    <MapFrame isInteractive={props.isInteractive} style={style}>
      {(size) => <GoogleMap size={size} {...props} />}
    </MapFrame>
  );
}

function GoogleMap({ size, ...props }) {
  const { padding: { top = 0, bottom = 0 } = {}, isInteractive = true, onPress } = props;
  const mapRef = useRef(null);
  const mapKey = useNativeMapKey();
  const [readyMapKey, setReadyMapKey] = useState(null);
  const isReady = readyMapKey === mapKey;
  const isMotionReduced = useReducedMotion();
  const [movedCamera, setMovedCamera] = useState(null);
  const { targetCamera, reportCamera } = useTargetCamera(props, size, moveCamera);
  const nativeCamera = toNativeCamera(movedCamera ?? targetCamera);
  const features = useAppendOnlyOrder(createFeatureElements(props));

  function moveCamera(camera) {
    setMovedCamera(camera);
    if (!isReady) return;
    // Android runs a frame's commands before its prop updates, and new padding stops an animation.
    requestAnimationFrame(() => {
      if (isMotionReduced) mapRef.current?.setCamera(toNativeCamera(camera));
      else mapRef.current?.animateCamera(toNativeCamera(camera), { duration: CAMERA_ANIMATION_MS });
    });
  }

  function handleMapReady() {
    mapRef.current.setCamera(nativeCamera);
    setReadyMapKey(mapKey);
  }

  function handleRegionChangeComplete({ latitude, longitude, longitudeDelta }, details) {
    // A map that is not laid out yet reports an empty region.
    if (!isReady || longitudeDelta <= 0) return;
    const zoom = Math.log2((360 * size.width) / (TILE_SIZE * longitudeDelta));
    const camera = { center: { lat: latitude, lng: longitude }, zoom };
    setMovedCamera(camera);
    reportCamera(camera, details);
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A marker's press bubbles to the map.
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      key={mapKey}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      customMapStyle={googleMapStyle}
      loadingBackgroundColor={colors.mapWater}
      initialCamera={nativeCamera}
      // Android throws when the padding changes before the map is ready.
      mapPadding={isReady ? { top, right: 0, bottom, left: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {features}
    </NativeMapView>
  );
}

/** Android throws when an initial camera lacks `heading` or `pitch`. */
function toNativeCamera({ center, zoom }) {
  return { center: toCoordinate(center), zoom, heading: 0, pitch: 0 };
}
