const MAX_SCALE = 5;

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the frame's centre, followed by a translation. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/** Translates by `change`, no further than the photo's edges. */
export function panZoom(zoom: Zoom, change: Point, frame: Size): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, frame.width, zoom.scale),
    y: clampOffset(zoom.y + change.y, frame.height, zoom.scale),
  };
}

/** Multiplies the scale by `factor` and keeps `focus`, a point of the frame, where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + frame.width / 2 - focus.x) * growth,
    y: (zoom.y + frame.height / 2 - focus.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, change, frame);
}
