import type { Position } from '../../../src/domain/api.gen';
import { PARCEL_ZOOM } from '../../../src/domain/camera';
import { projectPosition, type Point } from '../../../src/domain/mercator';

/** Shapes are drawn in pixels of this zoom, about 0.85 m each in France. */
export const DRAWING_ZOOM = PARCEL_ZOOM;

/** Chromium draws with 32-bit floats, so each shape has coordinates from a nearby `origin`. */
export function toDrawingPoint(position: Position, origin: Point): Point {
  const { x, y } = projectPosition(position, DRAWING_ZOOM);
  return { x: x - origin.x, y: y - origin.y };
}

export function toPathData(rings: Point[][]): string {
  return rings
    .map((ring) => `M${ring.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`)
    .join('');
}

/** A generator of numbers from 0 to 1 that repeats for the same `seed`. */
export function createRandom(seed: string): () => number {
  let state = [...seed].reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % 1e9,
    7,
  );
  return () => {
    state += 1;
    return Math.abs(Math.sin(state) * 43758.5453) % 1;
  };
}
