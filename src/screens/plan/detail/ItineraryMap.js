import { decode } from '@mapbox/polyline';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '../../../context/DependenciesContext';
import { modeAppearances } from '../../../styles/appearances';
import { colors } from '../../../styles/colors';
import { getBounds } from '../../../utils/geo';

/** Memoized, so that a refresh of live times does not decode and draw the lines again. */
export const ItineraryMap = memo(function ItineraryMap({ itinerary: { legs }, bottomPadding }) {
  const { MapView } = useDependencies();
  const insets = useSafeAreaInsets();

  const polylines = legs.map(({ mode, polyline }, index) => ({
    id: `leg-${index}`,
    positions: decode(polyline).map(([lat, lng]) => ({ lat, lng })),
    color: modeAppearances[mode].color,
    isDashed: mode === 'walk' || mode === 'shuttle',
  }));
  const legMarkers = legs.map(({ mode, from: { lat, lng } }, index) => ({
    id: `leg-${index}`,
    lat,
    lng,
    variant: 'dot',
    color: modeAppearances[mode].color,
  }));
  const { lat, lng } = legs[legs.length - 1].to;

  return (
    <MapView
      bounds={getBounds(polylines.flatMap(({ positions }) => positions))}
      polylines={polylines}
      markers={[...legMarkers, { id: 'destination', lat, lng, icon: 'flag', color: colors.accent }]}
      padding={{ top: insets.top, bottom: bottomPadding }}
      style={StyleSheet.absoluteFill}
    />
  );
});
