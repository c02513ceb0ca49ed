import type { SignaturePoint } from './api.gen';

export type Stroke = SignaturePoint[];

/** Width over height, on the pad and on the form. */
export const PAD_ASPECT_RATIO = 2;
export const MAX_POINT_COUNT = 2000;

const MIN_POINT_COUNT = 10;
/** Downsampling keeps both ends of a stroke, so more strokes could not fit in `MAX_POINT_COUNT`. */
const MAX_STROKE_COUNT = MAX_POINT_COUNT / 2;
/** In pad widths: about one dp. Closer points are finger jitter. */
const MIN_SPACING = 0.003;
const SPACING_GROWTH = 1.25;

function normalizeCoordinate(value: number): number {
  return Math.round(Math.min(Math.max(value, 0), 1) * 1000) / 1000;
}

/** Converts a touch position in dp. A position outside the pad is clamped to its edge. */
export function normalizePoint({ x, y }: SignaturePoint, padWidth: number): SignaturePoint {
  return {
    x: normalizeCoordinate(x / padWidth),
    y: normalizeCoordinate((y * PAD_ASPECT_RATIO) / padWidth),
  };
}

function isTooClose(point: SignaturePoint, previous: SignaturePoint | undefined, spacing: number) {
  if (!previous) return false;
  return Math.hypot(point.x - previous.x, (point.y - previous.y) / PAD_ASPECT_RATIO) < spacing;
}

/** Returns `stroke` itself when `point` is within `MIN_SPACING` of its end. */
export function extendStroke(stroke: Stroke, point: SignaturePoint): Stroke {
  return isTooClose(point, stroke.at(-1), MIN_SPACING) ? stroke : [...stroke, point];
}

function downsampleStroke(stroke: Stroke, spacing: number): Stroke {
  const keptPoints: Stroke = [];
  stroke.forEach((point, index) => {
    const isLast = index === stroke.length - 1;
    if (isLast || !isTooClose(point, keptPoints.at(-1), spacing)) keptPoints.push(point);
  });
  return keptPoints;
}

export function countPoints(signature: Stroke[]): number {
  return signature.reduce((count, stroke) => count + stroke.length, 0);
}

/** Past `MAX_POINT_COUNT`, lowers the resolution of the whole signature rather than cut its end. */
export function addStroke(signature: Stroke[], stroke: Stroke): Stroke[] {
  if (stroke.length === 0 || signature.length >= MAX_STROKE_COUNT) return signature;
  const strokes = [...signature, stroke];
  let result = strokes;
  for (let spacing = MIN_SPACING; countPoints(result) > MAX_POINT_COUNT;) {
    spacing *= SPACING_GROWTH;
    result = strokes.map((original) => downsampleStroke(original, spacing));
  }
  return result;
}

export function isSignatureComplete(signature: Stroke[]): boolean {
  return countPoints(signature) >= MIN_POINT_COUNT;
}

/** An SVG path of quadratic curves between midpoints. With round caps, a lone point is a dot. */
export function buildStrokePath(stroke: Stroke, padWidth: number): string {
  const formatPoint = (x: number, y: number) =>
    `${(x * padWidth).toFixed(1)} ${((y * padWidth) / PAD_ASPECT_RATIO).toFixed(1)}`;
  return stroke
    .map(({ x, y }, index) => {
      const position = formatPoint(x, y);
      const start = index === 0 ? `M${position}` : '';
      const next = stroke[index + 1];
      if (!next) return `${start}L${position}`;
      return `${start}Q${position} ${formatPoint((x + next.x) / 2, (y + next.y) / 2)}`;
    })
    .join('');
}
