import { FRANCE_CAMERA } from '../../domain/camera';
import { fileTileStore } from './fileTileStore';
import { GoogleMapView } from './GoogleMapView';
import type { MapAdapter } from './types';

export const nativeMapAdapter: MapAdapter = {
  MapView: GoogleMapView,
  tileStore: fileTileStore,
  initialCamera: FRANCE_CAMERA,
};
