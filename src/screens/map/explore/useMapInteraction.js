import { useState } from 'react';

import { REGION_BOUNDS } from '../../../config/region';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { fitCamera } from '../../../utils/mapCamera';

const NEIGHBOURHOOD_ZOOM = 14.5;

/** The Map tab's camera and selection, and the actions that change them. */
export function useMapInteraction() {
  const { position, requestPosition, isLocating } = useCurrentPosition();
  const [camera, setCamera] = useState();
  const [viewport, setViewport] = useState();
  const [selectedItemId, setSelectedItemId] = useState();
  const [locationProblem, setLocationProblem] = useState();

  function clearSelection() {
    setSelectedItemId(undefined);
    setLocationProblem(undefined);
  }

  function moveCamera(nextCamera) {
    clearSelection();
    setCamera(nextCamera);
  }

  function selectItem({ id, lat, lng }, zoom) {
    moveCamera({ center: { lat, lng }, zoom });
    setSelectedItemId(id);
  }

  function openCluster(cluster) {
    if (cluster.count === 1) selectItem(cluster.item, viewport.zoom);
    else moveCamera(cluster.getExpansionCamera());
  }

  async function locateVisitor() {
    const { position: center, problem } = await requestPosition();
    moveCamera(
      center ? { center, zoom: NEIGHBOURHOOD_ZOOM } : fitCamera(REGION_BOUNDS, viewport.size),
    );
    setLocationProblem(problem);
  }

  return {
    camera,
    viewport,
    position,
    selectedItemId,
    isLocating,
    locationProblem,
    setViewport,
    clearSelection,
    openCluster,
    locateVisitor,
    zoomToItem: (item) => selectItem(item, Math.max(viewport.zoom, NEIGHBOURHOOD_ZOOM)),
  };
}
