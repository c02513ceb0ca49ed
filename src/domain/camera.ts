import type { Position } from './api.gen';
import { projectPosition, unprojectPoint, type Point } from './mercator';

export interface Camera {
  center: Position;
  zoom: number;
}

/** The area of the screen that the camera is centred in, in dp. */
export interface Viewport {
  camera: Camera;
  width: number;
  height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export const MIN_ZOOM = 3;
/** IGN publishes no deeper tiles, and Google Maps on iOS cannot enlarge them. */
export const MAX_ZOOM = 19;
/** From this zoom, parcels are drawn as polygons and can be tapped. */
export const PARCEL_ZOOM = 17;
export const ADDRESS_ZOOM = 18;
export const STREET_ZOOM = 17.5;
export const COMMUNE_ZOOM = 14;
const CADASTRE_TILE_ZOOM = 15;

export const FRANCE_CAMERA: Camera = { center: [2.4, 46.6], zoom: 5 };

/** Covers the map's bottom padding and the start of a pan, in dp. */
const DRAW_MARGIN = 56;
/** The space kept between a framed parcel and the edges of the visible area, in dp. */
const FRAME_MARGIN = 24;
/** A searched parcel fills at most this share of the visible area, so that its neighbours show. */
const FRAME_FILL_RATIO = 0.6;
const MAX_FRAME_ZOOM = 18.5;
const TAP_ZOOM_STEP = 3;

export function isParcelZoom(zoom: number): boolean {
  // The native map reports a zoom of 17 as a 32-bit float, which can fall just short.
  return zoom > PARCEL_ZOOM - 0.01;
}

/** Between a commune and its tappable parcels, IGN's picture of the cadastre shows the outlines. */
export function isCadastreTileZoom(zoom: number): boolean {
  return zoom >= CADASTRE_TILE_ZOOM && !isParcelZoom(zoom);
}

export function toScreenPoint(position: Position, { camera, width, height }: Viewport): Point {
  const point = projectPosition(position, camera.zoom);
  const center = projectPosition(camera.center, camera.zoom);
  return { x: point.x - center.x + width / 2, y: point.y - center.y + height / 2 };
}

export function toPosition({ x, y }: Point, { camera, width, height }: Viewport): Position {
  const center = projectPosition(camera.center, camera.zoom);
  const point = { x: center.x + x - width / 2, y: center.y + y - height / 2 };
  return unprojectPoint(point, camera.zoom);
}

/** Moves the camera east by `offset.x` and south by `offset.y` dp. */
export function panCamera({ center, zoom }: Camera, offset: Point): Camera {
  const { x, y } = projectPosition(center, zoom);
  return { center: unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom), zoom };
}

/** The bounds of `viewport` and of a margin around it. */
export function getVisibleBounds(viewport: Viewport): Bounds {
  const bottomRight = { x: viewport.width + DRAW_MARGIN, y: viewport.height + DRAW_MARGIN };
  const [west = 0, north = 0] = toPosition({ x: -DRAW_MARGIN, y: -DRAW_MARGIN }, viewport);
  const [east = 0, south = 0] = toPosition(bottomRight, viewport);
  return [west, south, east, north];
}

/** The zoom at which `bounds` just fits in `width` by `height` dp. */
function getFittingZoom([west, south, east, north]: Bounds, width: number, height: number): number {
  const topLeft = projectPosition([west, north], 0);
  const bottomRight = projectPosition([east, south], 0);
  const scale = Math.min(
    width / (bottomRight.x - topLeft.x),
    Math.max(height, FRAME_MARGIN) / (bottomRight.y - topLeft.y),
  );
  return Math.log2(scale);
}

function centerAboveSheet(bounds: Bounds, zoom: number, sheetHeight: number): Camera {
  const [west, south, east, north] = bounds;
  const center = [(west + east) / 2, (south + north) / 2];
  return panCamera({ center, zoom }, { x: 0, y: sheetHeight / 2 });
}

/** The camera that shows `bounds` and its surroundings above the lowest `sheetHeight` dp. */
export function frameBounds(bounds: Bounds, viewport: Viewport, sheetHeight: number): Camera {
  const zoom = getFittingZoom(
    bounds,
    viewport.width * FRAME_FILL_RATIO,
    (viewport.height - sheetHeight) * FRAME_FILL_RATIO,
  );
  return centerAboveSheet(bounds, Math.min(zoom, MAX_FRAME_ZOOM), sheetHeight);
}

/**
 * The camera that brings `bounds` above the lowest `sheetHeight` dp without zooming in, or
 * undefined when `bounds` is already there.
 */
export function revealBounds(
  bounds: Bounds,
  viewport: Viewport,
  sheetHeight: number,
): Camera | undefined {
  const [west, south, east, north] = bounds;
  const visibleHeight = viewport.height - sheetHeight;
  const topLeft = toScreenPoint([west, north], viewport);
  const bottomRight = toScreenPoint([east, south], viewport);
  const isVisible =
    topLeft.x >= 0 &&
    topLeft.y >= 0 &&
    bottomRight.x <= viewport.width &&
    bottomRight.y <= visibleHeight - FRAME_MARGIN;
  if (isVisible) return undefined;

  const zoom = getFittingZoom(
    bounds,
    viewport.width - 2 * FRAME_MARGIN,
    visibleHeight - 2 * FRAME_MARGIN,
  );
  return centerAboveSheet(bounds, Math.min(zoom, viewport.camera.zoom), sheetHeight);
}

/** The camera after a tap at `position` on a map that is too far out to show parcels. */
export function zoomTowardParcels(position: Position, zoom: number): Camera {
  const nextZoom = zoom + TAP_ZOOM_STEP;
  return { center: position, zoom: isParcelZoom(nextZoom) ? STREET_ZOOM : nextZoom };
}
