import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Stands in for react-native-maps: each component is a view that carries its props. */
export const nativeMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

export const PROVIDER_GOOGLE = 'google';
export const Polygon = jest.fn((props) => <View testID="polygon" {...props} />);
export const UrlTile = (props) => <View testID="tile-layer" {...props} />;
export const Marker = (props) => <View testID="marker" {...props} />;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeMap);
  return <View testID="native-map" {...props} />;
}
