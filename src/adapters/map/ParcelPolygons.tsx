import { memo } from 'react';
import { Polygon } from 'react-native-maps';

import type { Parcel } from '../../domain/api.gen';
import type { PolygonStyle } from '../../theme/mapStyles';
import { toLatLng } from './coordinates';

interface Props {
  parcel: Parcel;
  polygonStyle: PolygonStyle;
  zIndex: number;
}

/** One native polygon for each part of the parcel. None is tappable: the map reports every tap. */
export const ParcelPolygons = memo(function ParcelPolygons({
  parcel,
  polygonStyle,
  zIndex,
}: Props) {
  return parcel.geometry.coordinates.map(([outerRing = [], ...holes], partIndex) => (
    <Polygon
      key={partIndex}
      coordinates={outerRing.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      tappable={false}
      zIndex={zIndex}
      {...polygonStyle}
    />
  ));
});
