import { memo, useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/adapters/map/types';
import type { Parcel } from '../../../src/domain/api.gen';
import { toScreenPoint } from '../../../src/domain/camera';
import { projectPosition, type Point } from '../../../src/domain/mercator';
import { mapColors, parcelStyles, type PolygonStyle } from '../../../src/theme/mapStyles';
import { AerialPlot } from './AerialPlot';
import { Backdrop } from './Backdrop';
import { DRAWING_ZOOM, toDrawingPoint, toPathData } from './drawing';
import { useMapCamera } from './useMapCamera';

/** The drawing's origin snaps to this grid, so that a pan seldom redraws the shapes. */
const ORIGIN_GRID_SIZE = 8192;
const SVG_STYLE: CSSProperties = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };

interface ParcelShapeProps extends Point {
  parcel: Parcel;
  polygonStyle: PolygonStyle;
  testID: string;
  hasAerialPlot?: boolean;
}

/** `x` and `y` are the drawing's origin. */
const ParcelShape = memo(function ParcelShape(props: ParcelShapeProps) {
  const { parcel, polygonStyle, testID, hasAerialPlot, ...origin } = props;
  const rings = parcel.geometry.coordinates
    .flat()
    .map((ring) => ring.map((position) => toDrawingPoint(position, origin)));
  return (
    <g data-testid={testID}>
      {hasAerialPlot && <AerialPlot seed={parcel.id} rings={rings} />}
      <path
        d={toPathData(rings)}
        fill={polygonStyle.fillColor}
        fillRule="evenodd"
        stroke={polygonStyle.strokeColor}
        strokeWidth={polygonStyle.strokeWidth}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </g>
  );
});

/** Stands in for Google Maps in the browser. It requests nothing from the network. */
export function SvgMapView(props: MapViewProps) {
  const { bottomPadding, baseLayer, parcels, candidateParcels, selectedParcel, markerPosition } =
    props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { width } = size;
  const height = size.height - bottomPadding;
  const { camera, handlers } = useMapCamera(props, width, height);
  const viewport = { camera, width, height };

  const center = projectPosition(camera.center, DRAWING_ZOOM);
  const origin = {
    x: center.x - (center.x % ORIGIN_GRID_SIZE),
    y: center.y - (center.y % ORIGIN_GRID_SIZE),
  };
  const transform =
    `translate(${width / 2} ${height / 2}) scale(${2 ** (camera.zoom - DRAWING_ZOOM)}) ` +
    `translate(${origin.x - center.x} ${origin.y - center.y})`;
  const marker = markerPosition && toScreenPoint(markerPosition, viewport);
  const { outline, candidate, selected } = parcelStyles[baseLayer];

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg width="100%" height="100%" style={SVG_STYLE} {...handlers}>
        <Backdrop viewport={viewport} baseLayer={baseLayer} hasParcels={parcels.length > 0} />
        <g transform={transform}>
          {parcels.map((parcel) => (
            <ParcelShape
              key={parcel.id}
              testID={`parcel-${parcel.id}`}
              parcel={parcel}
              polygonStyle={outline}
              hasAerialPlot={baseLayer === 'aerial'}
              {...origin}
            />
          ))}
          {candidateParcels?.map((parcel) => (
            <ParcelShape
              key={parcel.id}
              testID="candidate-parcel"
              parcel={parcel}
              polygonStyle={candidate}
              {...origin}
            />
          ))}
          {selectedParcel && (
            <ParcelShape
              testID="selected-parcel"
              parcel={selectedParcel}
              polygonStyle={selected}
              {...origin}
            />
          )}
        </g>
        {marker && (
          <circle
            data-testid="map-marker"
            cx={marker.x}
            cy={marker.y}
            r={8.5}
            fill={mapColors.marker}
            stroke={mapColors.markerBorder}
            strokeWidth={3}
          />
        )}
      </svg>
    </View>
  );
}
