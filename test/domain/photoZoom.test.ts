import { NO_ZOOM, panZoom, scaleZoom } from '../../src/domain/photoZoom';

const FRAME = { width: 400, height: 600 };

test('zooming keeps the point under the fingers in place', () => {
  const focus = { x: 100, y: 450 };

  const zoom = scaleZoom(scaleZoom(NO_ZOOM, 2, focus, FRAME), 2, focus, FRAME);

  expect(zoom).toEqual({ scale: 4, x: 300, y: -450 });
});

test('the scale has a maximum', () => {
  expect(scaleZoom(NO_ZOOM, 100, { x: 200, y: 300 }, FRAME).scale).toBe(5);
});

test('zooming out stops at the whole photo, centred', () => {
  const { scale, x, y } = scaleZoom({ scale: 2, x: 150, y: 80 }, 0.1, { x: 0, y: 0 }, FRAME);

  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test('panning stops at the edges', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
