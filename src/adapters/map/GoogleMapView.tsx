import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../domain/camera';
import { mapColors, parcelStyles } from '../../theme/mapStyles';
import { fromLatLng, toLatLng, toNativeCamera } from './coordinates';
import { ParcelPolygons } from './ParcelPolygons';
import { TileLayers } from './TileLayers';
import type { MapViewProps } from './types';
import { useMapPadding } from './useMapPadding';

// Shop and station icons would take the taps meant for parcels, and Google's own lot lines
// differ from the cadastre.
const HIDDEN_FEATURES = ['poi', 'transit.station', 'administrative.land_parcel'].map(
  (featureType) => ({ featureType, elementType: 'all', stylers: [{ visibility: 'off' }] }),
);

// iOS drops the z-index of a tile layer when it sets it before the template, which leaves it at 0.
const OUTLINE_Z_INDEX = 1;
const HIGHLIGHT_Z_INDEX = 2;

export function GoogleMapView({
  ref,
  initialCamera,
  bottomPadding,
  coveredHeight,
  baseLayer,
  hasCadastreTiles,
  isOffline,
  parcels,
  candidateParcels,
  selectedParcel,
  markerPosition,
  onPress,
  onCameraMoveStart,
  onCameraIdle,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const mapPadding = useMapPadding(bottomPadding, coveredHeight, isMoving);
  /**
   * The target of the move that has not ended. The native map drops a move before it is ready,
   * and Android recreates it, at its earlier camera, each time that its screen is shown again.
   */
  const pendingCamera = useRef<Camera>(undefined);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      pendingCamera.current = camera;
      if (!isReady) return;
      if (durationMs === 0) mapRef.current?.setCamera(toNativeCamera(camera));
      else mapRef.current?.animateCamera(toNativeCamera(camera), { duration: durationMs });
    },
  }));

  function handleReady() {
    setIsReady(true);
    if (pendingCamera.current) mapRef.current?.setCamera(toNativeCamera(pendingCamera.current));
  }

  function handleMoveStart() {
    setIsMoving(true);
    onCameraMoveStart();
  }

  async function handleMoveEnd() {
    if (isReady) pendingCamera.current = undefined;
    setIsMoving(false);
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom) onCameraIdle({ center: fromLatLng(camera.center), zoom: camera.zoom });
  }

  const { outline, candidate, selected } = parcelStyles[baseLayer];
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      mapPadding={mapPadding}
      // iOS is ready, and mounts the children, only once it has started to draw tiles.
      mapType={!isReady || (baseLayer === 'street' && !isOffline) ? 'standard' : 'none'}
      customMapStyle={HIDDEN_FEATURES}
      userInterfaceStyle="light"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={({ nativeEvent }) => onPress(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}
    >
      <TileLayers baseLayer={baseLayer} hasCadastreTiles={hasCadastreTiles} isOffline={isOffline} />
      {parcels.map((parcel) => (
        <ParcelPolygons
          key={parcel.id}
          parcel={parcel}
          polygonStyle={outline}
          zIndex={OUTLINE_Z_INDEX}
        />
      ))}
      {candidateParcels?.map((parcel) => (
        <ParcelPolygons
          key={parcel.id}
          parcel={parcel}
          polygonStyle={candidate}
          zIndex={HIGHLIGHT_Z_INDEX}
        />
      ))}
      {selectedParcel && (
        <ParcelPolygons
          key={selectedParcel.id}
          parcel={selectedParcel}
          polygonStyle={selected}
          zIndex={HIGHLIGHT_Z_INDEX}
        />
      )}
      {markerPosition && (
        <Marker
          coordinate={toLatLng(markerPosition)}
          anchor={{ x: 0.5, y: 0.5 }}
          // iOS then reports the tap on the map. On Android, the marker's event bubbles to it.
          tappable={false}
        >
          <View style={styles.marker} />
        </Marker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: mapColors.markerBorder,
    backgroundColor: mapColors.marker,
  },
});
