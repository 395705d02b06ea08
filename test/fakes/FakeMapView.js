import { act, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import { useTargetCamera } from '../../src/components/map/useTargetCamera';
import { getViewport } from '../../src/utils/mapCamera';
import { advanceTime } from '../userActions';

const MAP_SIZE = { width: 390, height: 600 };

/**
 * Draws each marker as a button, and reports the viewport that its props ask for.
 *
 * @param {import('../../src/device/MapView').MapViewProps} props
 */
export function FakeMapView(props) {
  const { markers = [], onMarkerPress } = props;
  useTargetCamera(props, MAP_SIZE, () => {});

  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.label}
          aria-selected={marker.isSelected}
          onPress={() => onMarkerPress?.(marker)}
        />
      ))}
    </View>
  );
}

/** Returns the props of the focused screen's map. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

/** Drags the focused screen's map until `center` is in its middle. */
export async function moveMap(center, zoom = 16) {
  act(() => getMapProps().onViewportChange(getViewport({ center, zoom }, MAP_SIZE)));
  await advanceTime();
}
