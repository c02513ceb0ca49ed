import type { Parcel, ParcelFeature, ParcelTile, Position } from '../../src/domain/api.gen';
import { splitParcelId } from '../../src/domain/parcelId';

export const BORDEAUX: Position = [-0.5792, 44.8378];

/** A closed square ring whose side is `size` degrees. */
export function createRing([longitude, latitude]: Position, size: number): Position[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) => [longitude + (x * size) / 2, latitude + (y * size) / 2]);
}

export function createSquareParcel(id: string, center = BORDEAUX, size = 0.0003): Parcel {
  return {
    id,
    ...splitParcelId(id),
    communeName: 'Bordeaux',
    departmentName: 'Gironde',
    areaM2: 642,
    center,
    geometry: { type: 'MultiPolygon', coordinates: [[createRing(center, size)]] },
  };
}

/** Adjacent parcels around `BORDEAUX`, numbered from 1 in the south-west corner. */
export function createParcelGrid(columnCount: number, rowCount: number, size = 0.0001): Parcel[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const column = (index % columnCount) - Math.floor(columnCount / 2);
    const row = Math.floor(index / columnCount) - Math.floor(rowCount / 2);
    const id = `33063000AC${String(index + 1).padStart(4, '0')}`;
    return createSquareParcel(id, [BORDEAUX[0] + column * size, BORDEAUX[1] + row * size], size);
  });
}

export function toFeature(parcel: Parcel): ParcelFeature {
  const { id, geometry, communeName, departmentName, areaM2, center } = parcel;
  const properties = { communeName, departmentName, areaM2, center };
  return { type: 'Feature', id, geometry, properties };
}

export function createParcelTile(parcels: Parcel[]): ParcelTile {
  const features = parcels.map(toFeature);
  return { type: 'FeatureCollection', features, fetchedAt: '2026-06-01T08:00:00Z' };
}
