import {
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
  type MouseEvent,
  type WheelEvent,
} from 'react';

import type { MapViewProps } from '../../../src/adapters/map/types';
import { MAX_ZOOM, MIN_ZOOM, panCamera, toPosition, type Camera } from '../../../src/domain/camera';
import type { Point } from '../../../src/domain/mercator';

/** A pointer that travels further than this, in pixels, drags instead of tapping. */
const TAP_SLOP = 6;
const WHEEL_PIXELS_PER_ZOOM = 300;
const WHEEL_IDLE_DELAY_MS = 150;

function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  const interpolate = (a: number, b: number) => a + (b - a) * (1 - (1 - progress) ** 3);
  return {
    center: from.center.map((value, index) => interpolate(value, to.center[index] ?? value)),
    zoom: interpolate(from.zoom, to.zoom),
  };
}

function getLocalPoint({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** The camera of a map of `width` by `height` pixels, and the DOM handlers that move it. */
export function useMapCamera(
  { ref, initialCamera, onPress, onCameraMoveStart, onCameraIdle }: MapViewProps,
  width: number,
  height: number,
) {
  const [camera, setCamera] = useState(initialCamera);
  const drag = useRef<{ start: Point; camera: Camera; hasMoved: boolean }>(undefined);
  const animationFrame = useRef(0);
  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startMove() {
    cancelAnimationFrame(animationFrame.current);
    clearTimeout(wheelTimer.current);
    onCameraMoveStart();
  }

  useImperativeHandle(ref, () => ({
    moveCamera(target, durationMs) {
      startMove();
      const startedAt = performance.now();
      const drawFrame = () => {
        const elapsedMs = performance.now() - startedAt;
        if (elapsedMs >= durationMs) {
          setCamera(target);
          onCameraIdle(target);
          return;
        }
        setCamera(interpolateCamera(camera, target, elapsedMs / durationMs));
        animationFrame.current = requestAnimationFrame(drawFrame);
      };
      drawFrame();
    },
  }));

  const handlers = {
    onPointerDown(event: PointerEvent) {
      drag.current = { start: getLocalPoint(event), camera, hasMoved: false };
      event.currentTarget.setPointerCapture(event.pointerId);
    },

    onPointerMove(event: PointerEvent) {
      if (!drag.current) return;
      const { x, y } = getLocalPoint(event);
      const { start } = drag.current;
      if (!drag.current.hasMoved) {
        if (Math.hypot(x - start.x, y - start.y) < TAP_SLOP) return;
        drag.current.hasMoved = true;
        startMove();
      }
      setCamera(panCamera(drag.current.camera, { x: start.x - x, y: start.y - y }));
    },

    onPointerUp(event: PointerEvent) {
      if (!drag.current) return;
      const { x, y } = getLocalPoint(event);
      const { start, camera: startCamera, hasMoved } = drag.current;
      drag.current = undefined;
      if (hasMoved) onCameraIdle(panCamera(startCamera, { x: start.x - x, y: start.y - y }));
      else onPress(toPosition({ x, y }, { camera, width, height }));
    },

    onWheel(event: WheelEvent) {
      startMove();
      const point = getLocalPoint(event);
      const requestedZoom = camera.zoom - event.deltaY / WHEEL_PIXELS_PER_ZOOM;
      const zoom = Math.min(Math.max(requestedZoom, MIN_ZOOM), MAX_ZOOM);
      // The position under the pointer stays there.
      const center = toPosition(point, { camera, width, height });
      const nextCamera = panCamera(
        { center, zoom },
        { x: width / 2 - point.x, y: height / 2 - point.y },
      );
      setCamera(nextCamera);
      wheelTimer.current = setTimeout(() => onCameraIdle(nextCamera), WHEEL_IDLE_DELAY_MS);
    },
  };

  return { camera, handlers };
}
