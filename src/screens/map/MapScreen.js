import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findPressedMarker } from './explore/findPressedMarker';
import { MapControls } from './explore/MapControls';
import { MAP_HEADER_HEIGHT, MapHeader } from './explore/MapHeader';
import { MapList } from './explore/MapList';
import { PinSheet } from './explore/PinSheet';
import { SUGGESTION_STRIP_HEIGHT, SuggestionStrip } from './explore/SuggestionStrip';
import { useMapInteraction } from './explore/useMapInteraction';
import { useMapMarkers } from './explore/useMapMarkers';
import { Screen } from '../../components/Screen';
import { REGION_BOUNDS } from '../../config/region';
import { useDependencies } from '../../context/DependenciesContext';
import { useMapLayers } from '../../hooks/useMapLayers';
import { useSettingsStore } from '../../hooks/useStores';

const ESTIMATED_SHEET_HEIGHT = 200;

export function MapScreen() {
  const { MapView } = useDependencies();
  const insets = useSafeAreaInsets();
  const layers = useMapLayers();
  const hasPoiLayer = useSettingsStore((state) => state.mapLayers.pois);
  const map = useMapInteraction();
  const [isListOpen, setIsListOpen] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);

  const { groups } = layers;
  const { viewport, position, selectedItemId } = map;
  const selectedItem = useMemo(
    () => groups.flatMap(({ items }) => items).find(({ id }) => id === selectedItemId),
    [groups, selectedItemId],
  );
  const markers = useMapMarkers({ groups, viewport, selectedItem, position });
  const stripHeight = hasPoiLayer ? SUGGESTION_STRIP_HEIGHT : 0;
  const bottomPadding = selectedItem ? sheetHeight : stripHeight;

  function handleMapPress(pressPosition) {
    const itemMarkers = markers.filter(({ cluster }) => cluster);
    const marker = findPressedMarker(itemMarkers, pressPosition, viewport.zoom);
    if (marker) map.openCluster(marker.cluster);
    else map.clearSelection();
  }

  function handleMarkerPress(marker) {
    // The visitor's position has no cluster, and covers the pin of the stop where they stand.
    if (marker.cluster) map.openCluster(marker.cluster);
    else handleMapPress(marker);
  }

  function openList() {
    map.clearSelection();
    setIsListOpen(true);
  }

  function showOnMap(item) {
    map.zoomToItem(item);
    setIsListOpen(false);
  }

  return (
    <Screen isFullBleed>
      <View aria-hidden={isListOpen} style={styles.mapArea}>
        <MapView
          bounds={REGION_BOUNDS}
          camera={map.camera}
          padding={{ top: insets.top + MAP_HEADER_HEIGHT, bottom: bottomPadding }}
          markers={isListOpen ? [] : markers}
          onMarkerPress={handleMarkerPress}
          onPress={handleMapPress}
          onViewportChange={map.setViewport}
          style={StyleSheet.absoluteFill}
        />
        {!isListOpen && (
          <>
            <MapHeader layers={layers} locationProblem={map.locationProblem} />
            <MapControls
              bottom={bottomPadding}
              isLocating={map.isLocating}
              onLocate={map.locateVisitor}
              onOpenList={openList}
            />
            {hasPoiLayer && !selectedItem && (
              <SuggestionStrip layers={layers} viewport={viewport} onSelect={map.zoomToItem} />
            )}
          </>
        )}
        {selectedItem && (
          <PinSheet
            item={selectedItem}
            onHeightChange={setSheetHeight}
            onClose={map.clearSelection}
          />
        )}
      </View>
      {isListOpen && (
        <MapList
          layers={layers}
          center={viewport.center}
          onShowOnMap={showOnMap}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1, overflow: 'hidden' },
});
