import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../domain/camera';
import { mapColors, parcelStyles } from '../../theme/mapStyles';
import { fromLatLng, toLatLng, toNativeCamera } from './coordinates';
import { ParcelPolygons } from './ParcelPolygons';
import { TileLayers } from './TileLayers';
import type { MapViewProps } from './types';

// Shop and station icons would take the taps meant for parcels, and Google's own lot lines
// differ from the cadastre.
const HIDDEN_FEATURES = ['poi', 'transit.station', 'administrative.land_parcel'].map(
  (featureType) => ({ featureType, elementType: 'all', stylers: [{ visibility: 'off' }] }),
);

export function GoogleMapView({
  ref,
  initialCamera,
  bottomPadding,
  baseLayer,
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
  const isReady = useRef(false);
  /** The native map drops a move that arrives before it is ready, as one from a link can. */
  const pendingCamera = useRef<Camera>(undefined);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, duration) {
        if (!isReady.current) pendingCamera.current = camera;
        else if (duration === 0) mapRef.current?.setCamera(toNativeCamera(camera));
        else mapRef.current?.animateCamera(toNativeCamera(camera), { duration });
      },
    }),
    [],
  );

  function handleMapReady() {
    isReady.current = true;
    if (pendingCamera.current) mapRef.current?.setCamera(toNativeCamera(pendingCamera.current));
    pendingCamera.current = undefined;
  }

  async function reportCamera() {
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
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      mapType={baseLayer === 'street' && !isOffline ? 'standard' : 'none'}
      customMapStyle={HIDDEN_FEATURES}
      userInterfaceStyle="light"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onPress={({ nativeEvent }) => onPress(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeStart={onCameraMoveStart}
      onRegionChangeComplete={reportCamera}
    >
      <TileLayers baseLayer={baseLayer} isOffline={isOffline} />
      {parcels.map((parcel) => (
        <ParcelPolygons key={parcel.id} parcel={parcel} polygonStyle={outline} zIndex={0} />
      ))}
      {candidateParcels?.map((parcel) => (
        <ParcelPolygons key={parcel.id} parcel={parcel} polygonStyle={candidate} zIndex={1} />
      ))}
      {selectedParcel && (
        <ParcelPolygons
          key={selectedParcel.id}
          parcel={selectedParcel}
          polygonStyle={selected}
          zIndex={1}
        />
      )}
      {markerPosition && (
        <Marker
          coordinate={toLatLng(markerPosition)}
          anchor={{ x: 0.5, y: 0.5 }}
          // iOS passes the tap on to the map. Android cannot, and reports it here.
          tappable={false}
          onPress={() => onPress(markerPosition)}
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
