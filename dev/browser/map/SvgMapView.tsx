import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/adapters/map/types';

export function SvgMapView(_props: MapViewProps) {
  return <View testID="map" style={StyleSheet.absoluteFill} />;
}
