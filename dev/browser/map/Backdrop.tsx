import { isParcelZoom, toScreenPoint, type Viewport } from '../../../src/domain/camera';
import { projectPosition } from '../../../src/domain/mercator';
import type { BaseLayer } from '../../../src/domain/tiles';
import { createRandom, toPathData } from './drawing';
import { FRANCE_OUTLINE } from './franceOutline';

const COLORS = {
  street: { outside: '#d6e4f2', land: '#eff2ea', road: '#ffffff', border: '#8497b5' },
  aerial: { outside: '#16304a', land: '#5a6c45', road: '#7b7d7e', border: '#cbd5c0' },
};
const COUNTRY_MAX_ZOOM = 9;
const BLOCKS_PER_SIDE = 8;
const BLOCK_SIZE = 44;
const PATTERN_SIZE = BLOCKS_PER_SIDE * BLOCK_SIZE;

/** A corner of a jittered grid that repeats every `BLOCKS_PER_SIDE` blocks. */
function getCorner(column: number, row: number) {
  const wrapIndex = (index: number) => (index + BLOCKS_PER_SIDE) % BLOCKS_PER_SIDE;
  const random = createRandom(`${wrapIndex(column)}/${wrapIndex(row)}/`);
  return { x: (column + random() * 0.5) * BLOCK_SIZE, y: (row + random() * 0.5) * BLOCK_SIZE };
}

const BLOCK_INDEXES = Array.from({ length: BLOCKS_PER_SIDE + 1 }, (_, index) => index - 1);
const BLOCKS_PATH = toPathData(
  BLOCK_INDEXES.flatMap((row) =>
    BLOCK_INDEXES.map((column) => [
      getCorner(column, row),
      getCorner(column + 1, row),
      getCorner(column + 1, row + 1),
      getCorner(column, row + 1),
    ]),
  ),
);

interface Props {
  viewport: Viewport;
  baseLayer: BaseLayer;
  hasParcels: boolean;
}

/** France at low zoom, generic town blocks at medium zoom, and bare streets under parcels. */
export function Backdrop({ viewport, baseLayer, hasParcels }: Props) {
  const colors = COLORS[baseLayer];
  const { center, zoom } = viewport.camera;
  if (hasParcels && isParcelZoom(zoom))
    return <rect width="100%" height="100%" fill={colors.road} />;

  if (zoom < COUNTRY_MAX_ZOOM) {
    const rings = FRANCE_OUTLINE.map((ring) => ring.map((point) => toScreenPoint(point, viewport)));
    return (
      <>
        <rect width="100%" height="100%" fill={colors.outside} />
        <path
          data-testid="france-outline"
          d={toPathData(rings)}
          fill={colors.land}
          stroke={colors.border}
          strokeLinejoin="round"
        />
      </>
    );
  }

  const { x, y } = projectPosition(center, Math.floor(zoom));
  const transform =
    `translate(${viewport.width / 2} ${viewport.height / 2}) scale(${2 ** (zoom % 1)}) ` +
    `translate(${-x % PATTERN_SIZE} ${-y % PATTERN_SIZE})`;
  return (
    <>
      <pattern
        id="blocks"
        width={PATTERN_SIZE}
        height={PATTERN_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <path d={BLOCKS_PATH} fill={colors.land} stroke={colors.road} strokeWidth={4} />
      </pattern>
      <rect width="100%" height="100%" fill="url(#blocks)" />
    </>
  );
}
