import type { MapAdapter } from '../../../src/adapters/map/types';
import { BORDEAUX_CAMERA } from '../../bordeauxCamera';
import { browserTileStore } from './browserTileStore';
import { SvgMapView } from './SvgMapView';

export const browserMapAdapter: MapAdapter = {
  MapView: SvgMapView,
  tileStore: browserTileStore,
  initialCamera: BORDEAUX_CAMERA,
};
