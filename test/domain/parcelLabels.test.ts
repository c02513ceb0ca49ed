import { MAX_LABELS, selectLabels } from '../../src/domain/parcelLabels';
import { BORDEAUX, createParcelGrid, createSquareParcel } from '../support/parcelFixtures';

const viewport = { camera: { center: BORDEAUX, zoom: 18 }, width: 390, height: 600 };
const parcel = createSquareParcel('33063000AB0023');
const getTexts = (labels) => labels.map(({ text }) => text);

test('writes the number without padding at the centre of the parcel', () => {
  expect(selectLabels([parcel], viewport)).toMatchObject([{ text: '23', x: 195, y: 300 }]);
});

test('writes the reference of the selected parcel instead of its number', () => {
  expect(getTexts(selectLabels([parcel], viewport, [parcel]))).toEqual(['AB 23']);
});

test('skips a parcel too small for its number', () => {
  expect(selectLabels([{ ...parcel, areaM2: 20 }], viewport)).toEqual([]);
});

test('labels a parcel whose area is unknown', () => {
  expect(selectLabels([{ ...parcel, areaM2: undefined }], viewport)).toHaveLength(1);
});

test('labels the larger parcel when two numbers would overlap', () => {
  const larger = { ...createSquareParcel('33063000AB0024'), areaM2: 900 };

  expect(getTexts(selectLabels([parcel, larger], viewport))).toEqual(['24']);
});

test('stops at the label limit', () => {
  expect(selectLabels(createParcelGrid(20, 25), viewport)).toHaveLength(MAX_LABELS);
});
