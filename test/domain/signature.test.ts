import {
  addStroke,
  buildStrokePath,
  countPoints,
  extendStroke,
  isSignatureComplete,
  MAX_POINT_COUNT,
  normalizePoint,
} from '../../src/domain/signature';

function buildWave(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: index / pointCount,
    y: 0.5 + 0.4 * Math.sin(index / 40),
  }));
}

test('a touch position is scaled to a 2:1 pad and rounded', () => {
  expect(normalizePoint({ x: 100, y: 100 }, 300)).toEqual({ x: 0.333, y: 0.667 });
});

test('a touch outside the pad is clamped to its edge', () => {
  expect(normalizePoint({ x: -20, y: 400 }, 300)).toEqual({ x: 0, y: 1 });
});

test('a finger that rests adds no point', () => {
  expect(extendStroke([{ x: 0.5, y: 0.5 }], { x: 0.501, y: 0.5 })).toHaveLength(1);
});

test('a signature is complete from ten points, over all its strokes', () => {
  expect(isSignatureComplete([buildWave(4), buildWave(5)])).toBe(false);
  expect(isSignatureComplete([buildWave(5), buildWave(5)])).toBe(true);
});

test('a signature within the limit keeps every point', () => {
  const [first, second] = [buildWave(1000), buildWave(1000)];
  expect(addStroke([first], second)).toEqual([first, second]);
});

test('a signature over the limit is downsampled and keeps both ends of each stroke', () => {
  const strokes = [buildWave(1500), buildWave(6000)];
  const downsampled = addStroke(strokes.slice(0, 1), strokes[1]!);
  const getEnds = (stroke: unknown[]) => [stroke[0], stroke.at(-1)];

  expect(countPoints(downsampled)).toBeLessThanOrEqual(MAX_POINT_COUNT);
  expect(countPoints(downsampled)).toBeGreaterThan(MAX_POINT_COUNT / 2);
  expect(downsampled.map(getEnds)).toEqual(strokes.map(getEnds));
});

test('a stroke is ignored when downsampling could not make room for it', () => {
  const signature = Array.from({ length: MAX_POINT_COUNT / 2 }, () => buildWave(2));
  expect(addStroke(signature, buildWave(2))).toBe(signature);
});

test('a stroke of one point is drawn as a segment without length', () => {
  expect(buildStrokePath([{ x: 0.5, y: 0.5 }], 200)).toBe('M100.0 50.0L100.0 50.0');
});
