import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from './types';

export function GoogleMapView({ onPress }: MapViewProps) {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress([coordinate.longitude, coordinate.latitude])
      }
    />
  );
}
