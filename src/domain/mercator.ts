import type { Position } from './api.gen';

/** The side of a map tile, in dp. */
export const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;

export interface Point {
  x: number;
  y: number;
}

/** A position in dp from the north-west corner of the Web Mercator world at `zoom`. */
export function projectPosition([longitude = 0, latitude = 0]: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {
    x: (longitude / 360 + 0.5) * worldSize,
    y: (0.5 - northing / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return [(x / worldSize - 0.5) * 360, (Math.atan(Math.sinh(northing)) * 180) / Math.PI];
}

export function getMetersPerDp([, latitude = 0]: Position, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((latitude * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}
