import { useEffect, useRef, useState } from 'react';

import { useTargetCamera } from '../../../src/components/map/useTargetCamera';
import {
  CAMERA_ANIMATION_MS,
  MAX_ZOOM,
  MIN_ZOOM,
  projectPosition,
  subtractPadding,
  unprojectPoint,
} from '../../../src/utils/mapCamera';

const DRAG_THRESHOLD = 4;
const IDLE_DELAY_MS = 120;
const ZOOM_PER_WHEEL_PIXEL = -0.004;

/** Holds the stand-in's camera, which follows the props and the pointer. */
export function usePreviewCamera(props, size) {
  const animationFrameRef = useRef(null);
  const idleTimeoutRef = useRef(null);
  const dragRef = useRef(null);
  const [movedCamera, setMovedCamera] = useState(null);
  const { targetCamera, reportCamera } = useTargetCamera(props, size, animateCamera);
  const camera = movedCamera ?? targetCamera;

  const screenCenter = {
    x: size.width / 2,
    y: (props.padding?.top ?? 0) + subtractPadding(size, props.padding).height / 2,
  };
  const worldOrigin = subtractPoints(projectPosition(camera.center, camera.zoom), screenCenter);
  const toScreenPoint = (position) =>
    subtractPoints(projectPosition(position, camera.zoom), worldOrigin);
  const toPosition = ({ x, y }) =>
    unprojectPoint({ x: worldOrigin.x + x, y: worldOrigin.y + y }, camera.zoom);
  const getEventPosition = (event) => toPosition(getEventPoint(event));

  function cancelPendingUpdates() {
    cancelAnimationFrame(animationFrameRef.current);
    clearTimeout(idleTimeoutRef.current);
  }
  useEffect(() => cancelPendingUpdates, []);

  function animateCamera(endCamera) {
    let startMs;
    function drawFrame(nowMs) {
      startMs ??= nowMs;
      const progress = Math.min(1, (nowMs - startMs) / CAMERA_ANIMATION_MS);
      setMovedCamera(interpolateCamera(movedCamera, endCamera, 1 - (1 - progress) ** 3));
      if (progress < 1) animationFrameRef.current = requestAnimationFrame(drawFrame);
    }
    cancelPendingUpdates();
    if (movedCamera) animationFrameRef.current = requestAnimationFrame(drawFrame);
    else setMovedCamera(endCamera);
  }

  /** Moves the camera so that `position` lies under the pointer. */
  function followPointer(event, position, zoom) {
    const offset = subtractPoints(getEventPoint(event), screenCenter);
    const center = unprojectPoint(subtractPoints(projectPosition(position, zoom), offset), zoom);
    cancelPendingUpdates();
    setMovedCamera({ center, zoom });
    idleTimeoutRef.current = setTimeout(
      () => reportCamera({ center, zoom }, { isGesture: true }),
      IDLE_DELAY_MS,
    );
  }

  function zoomAtPointer(event, zoomChange) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomChange));
    followPointer(event, getEventPosition(event), zoom);
  }

  const gestureHandlers = {
    onPointerDown(event) {
      const startPoint = getEventPoint(event);
      dragRef.current = { startPoint, position: toPosition(startPoint), hasMoved: false };
    },
    onPointerMove(event) {
      const drag = dragRef.current;
      if (!drag || event.buttons === 0) return;
      const { x, y } = subtractPoints(getEventPoint(event), drag.startPoint);
      drag.hasMoved ||= Math.hypot(x, y) > DRAG_THRESHOLD;
      if (!drag.hasMoved) return;
      // The capture also keeps the click that ends a drag from the marker under the pointer.
      event.currentTarget.setPointerCapture(event.pointerId);
      followPointer(event, drag.position, camera.zoom);
    },
    onPointerUp() {
      dragRef.current = null;
    },
    onWheel: (event) => zoomAtPointer(event, event.deltaY * ZOOM_PER_WHEEL_PIXEL),
    onDoubleClick: (event) => zoomAtPointer(event, 1),
  };

  return { zoom: camera.zoom, toScreenPoint, getEventPosition, gestureHandlers };
}

function getEventPoint({ clientX, clientY, currentTarget }) {
  return subtractPoints({ x: clientX, y: clientY }, currentTarget.getBoundingClientRect());
}

function subtractPoints(first, second) {
  return { x: first.x - second.x, y: first.y - second.y };
}

function interpolateCamera(start, end, fraction) {
  const interpolate = (startValue, endValue) => startValue + (endValue - startValue) * fraction;
  return {
    center: {
      lat: interpolate(start.center.lat, end.center.lat),
      lng: interpolate(start.center.lng, end.center.lng),
    },
    zoom: interpolate(start.zoom, end.zoom),
  };
}
