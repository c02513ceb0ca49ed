import type { SignaturePoint } from './api.gen';
import { getInitials } from './initials';
import { normalizePoint, type Stroke } from './signature';

const CROSS_GLYPH = '0068 6008';

/** Spaces separate polylines. Each pair of digits is a vertex: x from 0 to 6, then y from 0 to 8. */
const GLYPHS: Partial<Record<string, string>> = {
  A: '083068 1555',
  B: '08004051534404 4465675808',
  C: '6140200206284867',
  D: '08004062664808',
  E: '60000868 0444',
  F: '600008 0444',
  G: '61402002062848666434',
  H: '0008 6068 0464',
  I: '1050 3038 1858',
  J: '5056381806',
  K: '0008 600468',
  L: '000868',
  M: '0800356068',
  N: '08006860',
  O: '402002062848666240',
  P: '08004061634404',
  Q: '402002062848666240 4669',
  R: '08004061634404 3468',
  S: '615010010314546567581807',
  T: '0060 3038',
  U: '000628486660',
  V: '003860',
  W: '0018335860',
  X: CROSS_GLYPH,
  Y: '003460 3438',
  Z: '00600868',
};

/** Lengths are in glyph units. */
const PAD_WIDTH = 36;
const GLYPH_ADVANCE = 9;
const GLYPH_TOP = 3.5;
const SLANT = 0.2;
const UNDERLINE = [
  { x: 7, y: 14.5 },
  { x: 29, y: 13 },
];
/** The pad smooths a stroke between its points, so sparse points would round the corners. */
const POINTS_PER_SEGMENT = 12;

function parseGlyph(glyph: string, left: number): SignaturePoint[][] {
  return glyph.split(' ').map((polyline) =>
    [...polyline.matchAll(/(\d)(\d)/g)].map(([, x, y]) => ({
      x: left + Number(x) - SLANT * Number(y),
      y: GLYPH_TOP + Number(y),
    })),
  );
}

function buildStroke(vertices: SignaturePoint[]): Stroke {
  return vertices
    .flatMap((start, index) => {
      const end = vertices[index + 1];
      if (!end) return [start];
      return Array.from({ length: POINTS_PER_SEGMENT }, (_, pointIndex) => ({
        x: start.x + ((end.x - start.x) * pointIndex) / POINTS_PER_SEGMENT,
        y: start.y + ((end.y - start.y) * pointIndex) / POINTS_PER_SEGMENT,
      }));
    })
    .map((point) => normalizePoint(point, PAD_WIDTH));
}

/** Underlined initials, for a user who cannot draw. A letter outside A to Z is signed with an X. */
export function buildInitialsSignature(fullName: string): Stroke[] {
  const letters = [...getInitials(fullName.normalize('NFD'))];
  const left = (PAD_WIDTH - letters.length * GLYPH_ADVANCE) / 2 + 2;
  const polylines = letters.flatMap((letter, index) =>
    parseGlyph(GLYPHS[letter] ?? CROSS_GLYPH, left + index * GLYPH_ADVANCE),
  );
  return [...polylines, UNDERLINE].map(buildStroke);
}
