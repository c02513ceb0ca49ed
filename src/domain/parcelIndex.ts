import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Geometry, Parcel, ParcelFeature, Position } from './api.gen';
import type { Bounds } from './camera';
import { splitParcelId } from './parcelId';

export interface IndexedParcel {
  parcel: Parcel;
  bounds: Bounds;
}

/** Each polygon is a native view, and a dense town centre can have over a thousand in view. */
export const MAX_DRAWN_PARCELS = 600;

export function getGeometryBounds(geometry: Geometry): Bounds {
  const [west, south, east, north] = bbox(geometry);
  return [west, south, east, north];
}

export function getParcelsBounds(parcels: Parcel[]): Bounds {
  const coordinates = parcels.flatMap(({ geometry }) => geometry.coordinates);
  return getGeometryBounds({ type: 'MultiPolygon', coordinates });
}

export function indexParcel(parcel: Parcel): IndexedParcel {
  return { parcel, bounds: getGeometryBounds(parcel.geometry) };
}

export function indexFeatures(features: ParcelFeature[]): IndexedParcel[] {
  return features.map(({ id, geometry, properties }) =>
    indexParcel({ id, ...splitParcelId(id), ...properties, geometry }),
  );
}

/** Tiles are not clipped, so a parcel on a tile's edge is in several of them. */
export function mergeTiles(tiles: IndexedParcel[][]): IndexedParcel[] {
  const entriesById = new Map<string, IndexedParcel>();
  for (const tile of tiles) {
    for (const entry of tile) {
      if (!entriesById.has(entry.parcel.id)) entriesById.set(entry.parcel.id, entry);
    }
  }
  return [...entriesById.values()];
}

function intersects(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

/** Every parcel that contains `position`: the plans of two communes can overlap at their border. */
export function findParcelsAt(index: IndexedParcel[], position: Position): Parcel[] {
  const [longitude = 0, latitude = 0] = position;
  const pointBounds: Bounds = [longitude, latitude, longitude, latitude];
  return index
    .filter(({ bounds }) => intersects(bounds, pointBounds))
    .map(({ parcel }) => parcel)
    .filter(({ geometry }) => booleanPointInPolygon(position, geometry));
}

/** The parcels to draw in `visibleBounds`. Past the limit, those nearest to the centre are kept. */
export function selectVisibleParcels(index: IndexedParcel[], visibleBounds: Bounds) {
  const [west, south, east, north] = visibleBounds;
  const longitude = (west + east) / 2;
  const latitude = (south + north) / 2;
  // Measured in viewports, so that the drawn area has the shape of the screen.
  const getDistance = ({ bounds }: IndexedParcel) =>
    Math.max(
      Math.max(bounds[0] - longitude, longitude - bounds[2]) / (east - west),
      Math.max(bounds[1] - latitude, latitude - bounds[3]) / (north - south),
    );

  const entries = index.filter(({ bounds }) => intersects(bounds, visibleBounds));
  const isTruncated = entries.length > MAX_DRAWN_PARCELS;
  if (isTruncated) entries.sort((a, b) => getDistance(a) - getDistance(b));
  const parcels = entries.slice(0, MAX_DRAWN_PARCELS).map(({ parcel }) => parcel);
  // With a stable order, a camera move reorders no native view. On iOS, that would erase its polygon.
  parcels.sort((a, b) => (a.id < b.id ? -1 : 1));
  return { parcels, isTruncated };
}
