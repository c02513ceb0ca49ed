import type { Bounds } from '../../src/domain/camera';
import {
  findParcelsAt,
  indexFeatures,
  MAX_DRAWN_PARCELS,
  mergeTiles,
  selectVisibleParcels,
} from '../../src/domain/parcelIndex';
import {
  BORDEAUX,
  createParcelGrid,
  createRing,
  createSquareParcel,
  toFeature,
} from '../support/parcelFixtures';

const ID = '33063000AB0123';
const indexParcels = (...parcels) => indexFeatures(parcels.map(toFeature));
const indexPolygons = (...coordinates) =>
  indexParcels({ ...createSquareParcel(ID), geometry: { type: 'MultiPolygon', coordinates } });
const getIds = (parcels) => parcels.map(({ id }) => id);

describe('indexFeatures', () => {
  test('rebuilds the whole parcel from a tile feature', () => {
    const parcel = createSquareParcel(ID);

    expect(indexParcels(parcel)[0].parcel).toEqual(parcel);
  });

  test.each(['614600000E0012', '67482000640001'])('keeps the ID %s a string', (id) => {
    expect(indexParcels(createSquareParcel(id))[0].parcel.id).toBe(id);
  });
});

test('mergeTiles keeps one copy of a parcel that lies in two tiles', () => {
  const [first, shared, last] = createParcelGrid(3, 1);

  const index = mergeTiles([indexParcels(first, shared), indexParcels(shared, last)]);

  expect(index.map(({ parcel }) => parcel)).toEqual([first, shared, last]);
});

describe('findParcelsAt', () => {
  test('finds the one parcel under the position', () => {
    const index = indexParcels(...createParcelGrid(3, 3));

    expect(getIds(findParcelsAt(index, BORDEAUX))).toEqual(['33063000AC0005']);
  });

  test('finds nothing in a hole', () => {
    const index = indexPolygons([createRing([0, 45], 1), createRing([0, 45], 0.2)]);

    expect(findParcelsAt(index, [0, 45])).toEqual([]);
  });

  test('finds a parcel by its second part', () => {
    const index = indexPolygons([createRing([0, 45], 1)], [createRing([2, 45], 1)]);

    expect(getIds(findParcelsAt(index, [2, 45]))).toEqual([ID]);
  });

  test('finds nothing between the parts of a parcel', () => {
    const index = indexPolygons([createRing([0, 45], 1)], [createRing([2, 45], 1)]);

    expect(findParcelsAt(index, [1, 45])).toEqual([]);
  });

  test('finds both parcels where two communes overlap', () => {
    const index = indexParcels(createSquareParcel(ID), createSquareParcel('33281000CR0045'));

    expect(getIds(findParcelsAt(index, BORDEAUX))).toEqual([ID, '33281000CR0045']);
  });
});

describe('selectVisibleParcels', () => {
  const bounds: Bounds = [-0.5892, 44.8278, -0.5692, 44.8478];

  test('leaves out the parcels outside the bounds', () => {
    const visible = createSquareParcel(ID);
    const index = indexParcels(visible, createSquareParcel('33063000AB0124', [-0.6, 44.8378]));

    expect(selectVisibleParcels(index, bounds)).toEqual({ parcels: [visible], isTruncated: false });
  });

  test('drops the parcels furthest from the centre past the limit', () => {
    const index = indexParcels(...createParcelGrid(41, 41));

    const { parcels, isTruncated } = selectVisibleParcels(index, bounds);

    expect(isTruncated).toBe(true);
    expect(parcels).toHaveLength(MAX_DRAWN_PARCELS);
    expect(parcels).toContain(findParcelsAt(index, BORDEAUX)[0]);
    expect(getIds(parcels)).not.toContain('33063000AC0001');
  });
});
