import {
  frameBounds,
  isCadastreTileZoom,
  revealBounds,
  toPosition,
  toScreenPoint,
  type Bounds,
} from '../../src/domain/camera';
import { BORDEAUX } from '../support/parcelFixtures';

const SHEET_HEIGHT = 260;
const viewport = { camera: { center: BORDEAUX, zoom: 18 }, width: 390, height: 600 };

/** The bounds of a rectangle of the screen. */
function getBounds(left, top, right, bottom): Bounds {
  const [west, north] = toPosition({ x: left, y: top }, viewport);
  const [east, south] = toPosition({ x: right, y: bottom }, viewport);
  return [west, south, east, north];
}

function expectAboveSheet([west, south, east, north]: Bounds, camera) {
  const topLeft = toScreenPoint([west, north], { ...viewport, camera });
  const bottomRight = toScreenPoint([east, south], { ...viewport, camera });
  expect(Math.min(topLeft.x, topLeft.y)).toBeGreaterThan(0);
  expect(bottomRight.x).toBeLessThan(viewport.width);
  expect(bottomRight.y).toBeLessThan(viewport.height - SHEET_HEIGHT);
}

test('toScreenPoint reverses toPosition', () => {
  const point = toScreenPoint(toPosition({ x: 12, y: 500 }, viewport), viewport);

  expect(point).toEqual({ x: expect.closeTo(12), y: expect.closeTo(500) });
});

test.each([
  [14, false],
  [16.6, true],
  [17, false],
])('at zoom %d, the need for cadastre tiles is %s', (zoom, expected) => {
  expect(isCadastreTileZoom(zoom)).toBe(expected);
});

describe('revealBounds', () => {
  test('leaves the camera alone when the sheet does not cover the parcel', () => {
    expect(revealBounds(getBounds(100, 100, 200, 200), viewport, SHEET_HEIGHT)).toBeUndefined();
  });

  test('pans a covered parcel above the sheet at the same zoom', () => {
    const bounds = getBounds(100, 450, 200, 550);

    const camera = revealBounds(bounds, viewport, SHEET_HEIGHT);

    expect(camera.zoom).toBe(18);
    expectAboveSheet(bounds, camera);
  });

  test('zooms out for a parcel larger than the screen', () => {
    const bounds = getBounds(-500, -500, 900, 900);

    expectAboveSheet(bounds, revealBounds(bounds, viewport, SHEET_HEIGHT));
  });
});

describe('frameBounds', () => {
  test('shows a distant parcel above the sheet', () => {
    const bounds: Bounds = [5.22, 46.2, 5.223, 46.202];

    expectAboveSheet(bounds, frameBounds(bounds, viewport, SHEET_HEIGHT));
  });

  test('limits the zoom for a tiny parcel', () => {
    expect(frameBounds(getBounds(100, 100, 101, 101), viewport, SHEET_HEIGHT).zoom).toBe(18.5);
  });
});
