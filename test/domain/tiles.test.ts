import { listRasterTiles, listTiles } from '../../src/domain/tiles';

test('finds the tile of the Eiffel Tower', () => {
  expect(listTiles([2.2945, 48.8584, 2.2945, 48.8584], 17)).toEqual([
    { z: 17, x: 66371, y: 45091 },
  ]);
});

test('lists the central tile first', () => {
  const tiles = listTiles([-170, -60, 80, 80], 2);

  expect(tiles).toHaveLength(9);
  expect(tiles[0]).toEqual({ z: 2, x: 1, y: 1 });
});

test('lists no tile beyond the edge of the world', () => {
  expect(listTiles([-200, -89, 200, 89], 1)).toHaveLength(4);
});

test.each([
  [17.2, [17]],
  [17.7, [17, 18]],
])('at zoom %d, raster tiles are of levels %j', (zoom, expectedLevels) => {
  const tiles = listRasterTiles([2.2945, 48.8584, 2.2945, 48.8584], zoom);

  expect(tiles.map(({ z }) => z)).toEqual(expectedLevels);
});
