import type { Geometry } from './api.gen';

/** An SVG path of `geometry`, north up, centred in a square of `size` with `padding` around it. */
export function buildOutlinePath(geometry: Geometry, size: number, padding: number): string {
  const rings = geometry.coordinates.flat();
  // A degree of longitude shrinks with the cosine of the latitude.
  const longitudeScale = Math.cos(((rings[0]?.[0]?.[1] ?? 0) * Math.PI) / 180);
  const projectedRings = rings.map((ring) =>
    ring.map(([longitude = 0, latitude = 0]) => ({ x: longitude * longitudeScale, y: -latitude })),
  );
  const points = projectedRings.flat();
  const horizontal = measureRange(points.map(({ x }) => x));
  const vertical = measureRange(points.map(({ y }) => y));
  const scale = (size - 2 * padding) / (Math.max(horizontal.length, vertical.length) || 1);
  const formatOffset = (offset: number) => (size / 2 + offset * scale).toFixed(1);

  return projectedRings
    .map((ring) => {
      const pairs = ring.map(
        ({ x, y }) => `${formatOffset(x - horizontal.center)} ${formatOffset(y - vertical.center)}`,
      );
      return `M${pairs.join('L')}Z`;
    })
    .join('');
}

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}
