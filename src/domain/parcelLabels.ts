import type { Parcel } from './api.gen';
import { toScreenPoint, type Viewport } from './camera';
import { getMetersPerDp, type Point } from './mercator';
import { formatParcelReference, stripPadding } from './parcelId';

export interface ParcelLabel extends Point {
  id: string;
  text: string;
  isReference: boolean;
}

export const MAX_LABELS = 80;
/** A number would hide a parcel smaller than this, in square dp. */
const MIN_LABELLED_AREA = 900;
/** The space that a label reserves, in dp. */
const CHARACTER_WIDTH = 9;
const LINE_HEIGHT = 20;

function createLabel(parcel: Parcel, viewport: Viewport, isReference: boolean): ParcelLabel {
  const text = isReference ? formatParcelReference(parcel.id) : stripPadding(parcel.number);
  return { id: parcel.id, text, isReference, ...toScreenPoint(parcel.center, viewport) };
}

function overlaps(a: ParcelLabel, b: ParcelLabel): boolean {
  const minDistanceX = ((a.text.length + b.text.length + 1) * CHARACTER_WIDTH) / 2;
  return Math.abs(a.x - b.x) < minDistanceX && Math.abs(a.y - b.y) < LINE_HEIGHT;
}

function isOnScreen({ x, y }: Point, { width, height }: Viewport): boolean {
  return x > 0 && x < width && y > 0 && y < height;
}

/** The references of `namedParcels`, then the numbers that fit, largest parcel first. */
export function selectLabels(
  parcels: Parcel[],
  viewport: Viewport,
  namedParcels: Parcel[] = [],
): ParcelLabel[] {
  const { center, zoom } = viewport.camera;
  const minAreaM2 = MIN_LABELLED_AREA * getMetersPerDp(center, zoom) ** 2;
  const getArea = (parcel: Parcel) => parcel.areaM2 ?? minAreaM2;
  const candidates = parcels
    .filter((parcel) => getArea(parcel) >= minAreaM2)
    .sort((a, b) => getArea(b) - getArea(a));

  const labels = namedParcels.map((parcel) => createLabel(parcel, viewport, true));
  for (const parcel of candidates) {
    if (labels.length === MAX_LABELS) break;
    const label = createLabel(parcel, viewport, false);
    const isFree = !labels.some((other) => other.id === label.id || overlaps(label, other));
    if (isFree && isOnScreen(label, viewport)) labels.push(label);
  }
  return labels;
}
