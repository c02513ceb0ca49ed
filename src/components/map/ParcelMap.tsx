import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import type { Position } from '../../domain/api.gen';
import { isCadastreTileZoom, isParcelZoom, zoomTowardParcels } from '../../domain/camera';
import { findParcelsAt, indexParcel, mergeTiles } from '../../domain/parcelIndex';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSelectParcel } from '../../hooks/useSelectParcel';
import { useParcelTiles } from '../../services/parcelTiles';
import { useRasterTileDownload } from '../../services/rasterTiles';
import { createTileCache } from '../../services/tileCache';
import { useMapStore } from '../../stores/map';
import { selectIsSheetOpen, showArea, useMapSelectionStore } from '../../stores/mapSelection';
import { palettes } from '../../theme';
import { useLowSheetHeight } from '../parcel/useLowSheetHeight';
import { AD_SLOT_HEIGHT, MapOverlay } from './MapOverlay';
import { ParcelLabels } from './ParcelLabels';
import { useCameraRequests } from './useCameraRequests';

export function ParcelMap({ onDismissSelection }: { onDismissSelection: () => void }) {
  const { MapView, tileStore, initialCamera } = useAdapters().map;
  const isOnline = useIsOnline();
  const screenHeight = useSafeAreaFrame().height;
  const sheetHeight = useLowSheetHeight();
  const { camera: savedCamera, baseLayer, saveCamera } = useMapStore();
  const selection = useMapSelectionStore((state) => state.selection);
  const markerPosition = useMapSelectionStore((state) => state.markerPosition);
  const isSheetOpen = useMapSelectionStore(selectIsSheetOpen);
  const { selectMatches } = useSelectParcel();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [isMoving, setIsMoving] = useState(false);

  const camera = savedCamera ?? initialCamera;
  const [launchCamera] = useState(camera);
  const viewport = useMemo(
    () => layout && { camera, width: layout.width, height: layout.height - AD_SLOT_HEIGHT },
    [camera, layout],
  );
  const viewportBottom = (layout?.y ?? 0) + (viewport?.height ?? 0);
  const sheetOverlap = Math.max(viewportBottom - (screenHeight - sheetHeight), 0);
  const coveredHeight = isSheetOpen ? sheetOverlap : 0;
  const mapRef = useCameraRequests(viewport, coveredHeight);

  const cache = useMemo(() => createTileCache(tileStore), [tileStore]);
  const tiles = useParcelTiles(cache, viewport);
  useRasterTileDownload(cache, viewport, baseLayer);

  const selectedParcel = selection?.kind === 'parcel' ? selection.parcel : undefined;
  const choice = selection?.kind === 'choice' ? selection : undefined;
  // Parcels under different prefixes have the same number, and are often far apart.
  const prefixMatches = choice?.reason === 'prefix' ? choice.parcels : [];

  function handlePress(position: Position) {
    // A highlighted parcel can be tapped even when the map is too far out to load tiles.
    const highlighted = selectedParcel ? [selectedParcel] : (choice?.parcels ?? []);
    const parcels = findParcelsAt(
      mergeTiles([tiles.index, highlighted.map(indexParcel)]),
      position,
    );
    if (parcels.length > 0) selectMatches(parcels, 'overlap', 'reveal');
    else if (selection || isParcelZoom(camera.zoom)) onDismissSelection();
    else showArea(zoomTowardParcels(position, camera.zoom), markerPosition);
  }

  // The tab bar hides under a sheet. The map keeps its height, or its centre would jump.
  const frameStyle = isSheetOpen && layout ? { height: layout.height } : styles.fill;
  return (
    <View
      testID="map-frame"
      style={[styles.frame, frameStyle]}
      // The frame has no size while another screen covers it.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        initialCamera={launchCamera}
        bottomPadding={AD_SLOT_HEIGHT}
        coveredHeight={coveredHeight}
        baseLayer={baseLayer}
        hasCadastreTiles={isCadastreTileZoom(camera.zoom)}
        isOffline={!isOnline}
        parcels={tiles.parcels}
        candidateParcels={choice?.parcels}
        selectedParcel={selectedParcel}
        markerPosition={markerPosition}
        onPress={handlePress}
        onCameraMoveStart={() => setIsMoving(true)}
        onCameraIdle={(idleCamera) => {
          saveCamera(idleCamera);
          setIsMoving(false);
        }}
      />
      {viewport && !isMoving && (
        <ParcelLabels
          parcels={tiles.parcels}
          namedParcels={selectedParcel ? [selectedParcel] : prefixMatches}
          viewport={viewport}
          baseLayer={baseLayer}
        />
      )}
      <MapOverlay tiles={tiles} zoom={camera.zoom} coveredHeight={coveredHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palettes.light.background },
  fill: { flex: 1 },
});
