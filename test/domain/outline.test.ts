import { buildOutlinePath } from '../../src/domain/outline';

test('at latitude 60, a degree of longitude is drawn half as long as a degree of latitude', () => {
  const ring = [
    [0, 60],
    [0.001, 60],
    [0, 60.001],
  ];

  expect(buildOutlinePath({ type: 'MultiPolygon', coordinates: [[ring]] }, 100, 10)).toBe(
    'M30.0 90.0L70.0 90.0L30.0 10.0Z',
  );
});

test('a geometry of one point is drawn at the centre', () => {
  expect(buildOutlinePath({ type: 'MultiPolygon', coordinates: [[[[2, 48]]]] }, 100, 10)).toBe(
    'M50.0 50.0Z',
  );
});
