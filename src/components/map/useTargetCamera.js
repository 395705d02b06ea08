import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { fitCamera, getViewport, subtractPadding } from '../../utils/mapCamera';

/**
 * Calls `moveCamera` whenever a map's props ask for another camera. A new size or padding fits the
 * bounds again, unless the visitor has moved the map since.
 *
 * @param {import('../../device/MapView').MapViewProps} props
 * @param {import('../../utils/mapCamera').Size} size
 * @param {(camera: import('../../utils/mapCamera').Camera) => void} moveCamera
 */
export function useTargetCamera({ bounds, camera, padding, onViewportChange }, size, moveCamera) {
  const { south, west, north, east } = bounds;
  const { width, height } = subtractPadding(size, padding);
  const hasGestureRef = useRef(false);

  const targetCamera = useMemo(
    () => (camera ? { ...camera } : fitCamera({ south, west, north, east }, { width, height })),
    [camera, south, west, north, east, width, height],
  );

  function reportCamera(currentCamera, { isGesture = false } = {}) {
    if (isGesture) hasGestureRef.current = true;
    onViewportChange?.(getViewport(currentCamera, { width, height }));
  }

  const moveToTarget = useEffectEvent(() => {
    moveCamera(targetCamera);
    reportCamera(targetCamera);
  });

  useEffect(() => {
    hasGestureRef.current = false;
  }, [camera, south, west, north, east]);

  useEffect(() => {
    if (!hasGestureRef.current) moveToTarget();
  }, [targetCamera]);

  return { targetCamera, reportCamera };
}
