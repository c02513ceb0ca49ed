import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewHandle } from '../../adapters/map/types';
import { frameBounds, revealBounds, type Viewport } from '../../domain/camera';
import { useMapSelectionStore, type CameraRequest } from '../../stores/mapSelection';

const DURATIONS_MS = { move: 700, frame: 700, reveal: 300 };

function resolveCamera(request: CameraRequest, viewport: Viewport, coveredHeight: number) {
  switch (request.kind) {
    case 'move':
      return request.camera;
    case 'frame':
      return frameBounds(request.bounds, viewport, coveredHeight);
    case 'reveal':
      return revealBounds(request.bounds, viewport, coveredHeight);
  }
}

/**
 * Executes each camera request of the store once, on the map that receives the returned ref.
 * `coveredHeight` is the part of `viewport` that an open sheet hides.
 */
export function useCameraRequests(viewport: Viewport | undefined, coveredHeight: number) {
  const mapRef = useRef<MapViewHandle>(null);
  const executedRequest = useRef<CameraRequest>(undefined);
  const request = useMapSelectionStore((state) => state.cameraRequest);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!request || !viewport || request === executedRequest.current) return;
    executedRequest.current = request;
    const camera = resolveCamera(request, viewport, coveredHeight);
    if (camera)
      mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : DURATIONS_MS[request.kind]);
  }, [request, viewport, coveredHeight, isMotionReduced]);

  return mapRef;
}
