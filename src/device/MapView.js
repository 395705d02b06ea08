/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {'pin' | 'cluster' | 'dot' | 'currentLocation'} [variant] Defaults to `pin`
 * @property {string} [color]
 * @property {string} [icon] A pin's Ionicons name
 * @property {number} [count] A cluster's size
 * @property {string} [caption] Text under the marker
 * @property {string} [label] For screen readers
 * @property {boolean} [isSelected]
 */

/**
 * @typedef {object} MapViewProps
 * @property {import('../utils/geo').Bounds} bounds The camera fits these, and again when the prop changes
 * @property {{ top?: number, bottom?: number }} [padding] Edges that other views cover
 * @property {MapMarker[]} [markers]
 * @property {{ id: string, positions: import('../utils/geo').Position[], color: string, isDashed?: boolean }[]} [polylines]
 * @property {{ id: string, positions: import('../utils/geo').Position[], color: string }[]} [polygons]
 * @property {boolean} [isInteractive] Defaults to true
 * @property {(marker: MapMarker) => void} [onMarkerPress]
 * @property {() => void} [onPress]
 * @property {(viewport: { bounds: import('../utils/geo').Bounds, center: import('../utils/geo').Position, zoom: number }) => void} [onViewportChange]
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/** @param {MapViewProps} _props */
export function MapView(_props) {
  return null;
}
