import { formatParcelReference } from '../../src/domain/parcelId';

test('a reference drops the zero padding', () => {
  expect(formatParcelReference('230550000A0600')).toBe('A 600');
});

test('a reference shows a prefix other than 000', () => {
  expect(formatParcelReference('49228073AL0104')).toBe('073 AL 104');
});

test('a reference labels a numeric section and its number', () => {
  expect(formatParcelReference('67482000640001')).toBe('section 64 n° 1');
});
