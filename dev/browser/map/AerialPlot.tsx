import { useId } from 'react';

import type { Point } from '../../../src/domain/mercator';
import { createRandom, toPathData } from './drawing';

const GROUND_COLORS = ['#5b7044', '#66784a', '#526a41', '#74805a', '#837f66', '#6b7d4c'];
const TREE_COLORS = ['#2f4a2b', '#38552f', '#2a4229', '#445f33'];
/** The sunlit and the shaded slope of each roof. */
const ROOF_COLORS = [
  ['#c08463', '#9a6249'],
  ['#b57657', '#8f573f'],
  ['#c9977a', '#a3755b'],
  ['#8d9299', '#686e77'],
] as const;
/** A plot larger than this, in square pixels, is drawn as a field. */
const MAX_BUILT_AREA = 6000;

/** The smallest rectangle around `ring` that is parallel to its longest edge. */
function getOrientedBox(ring: Point[]) {
  const edges = ring.map((point, index) => {
    const next = ring[index + 1] ?? point;
    return { x: next.x - point.x, y: next.y - point.y };
  });
  const longest = edges.reduce((a, b) => (Math.hypot(b.x, b.y) > Math.hypot(a.x, a.y) ? b : a));
  const angle = Math.atan2(longest.y, longest.x);
  const rotatedXs = ring.map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle));
  const rotatedYs = ring.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle));
  const [left, top] = [Math.min(...rotatedXs), Math.min(...rotatedYs)];
  return {
    transform: `rotate(${(angle * 180) / Math.PI}) translate(${left} ${top})`,
    length: Math.max(...rotatedXs) - left,
    width: Math.max(...rotatedYs) - top,
  };
}

/** A garden with a house and trees, in place of the orthophoto of one parcel. */
export function AerialPlot({ seed, rings }: { seed: string; rings: Point[][] }) {
  const clipId = useId();
  const random = createRandom(seed);
  const pickItem = <T,>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  const pathData = toPathData(rings);
  const { transform, length, width } = getOrientedBox(rings[0] ?? []);

  const houseLength = Math.min(length * 0.55, 11 + random() * 6);
  const houseWidth = width < 14 ? width : Math.min(width * 0.7, 14 + random() * 8);
  const houseX = (length - houseLength) * (0.08 + random() * 0.3);
  const house = { y: (width - houseWidth) / 2, height: houseWidth };
  const [sunlitColor, shadedColor] = pickItem(ROOF_COLORS) ?? [];
  const treeCount = Math.min(Math.round((length * width * random()) / 90), 9);
  const trees = Array.from({ length: treeCount }, () => ({
    x: length * (0.5 + random() * 0.45),
    y: width * (0.15 + random() * 0.7),
    radius: 1.8 + random() * 2.6,
    color: pickItem(TREE_COLORS),
  }));

  return (
    <g clipPath={`url(#${clipId})`}>
      <clipPath id={clipId}>
        <path d={pathData} clipRule="evenodd" />
      </clipPath>
      <path d={pathData} fill={pickItem(GROUND_COLORS)} />
      <g transform={transform}>
        {trees.map(({ x, y, radius, color }, index) => (
          <g key={index} transform={`translate(${x} ${y}) scale(${radius})`}>
            <circle cx={0.3} cy={0.3} r={1.05} fill="#16240f" opacity={0.4} />
            <circle r={1} fill={color} />
            <circle cx={-0.25} cy={-0.25} r={0.55} fill="#7d9a55" opacity={0.25} />
          </g>
        ))}
        {length * width < MAX_BUILT_AREA && (
          <>
            <rect {...house} x={houseX} width={houseLength + 3.5} fill="#b3ab98" />
            <rect {...house} x={houseX} width={houseLength + 1.4} fill="#3d3a33" />
            <rect {...house} x={houseX} width={houseLength} fill={shadedColor} />
            <rect {...house} x={houseX} width={houseLength / 2} fill={sunlitColor} />
          </>
        )}
      </g>
    </g>
  );
}
