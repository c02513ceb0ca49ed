import { formatInlineAddress } from '../../src/domain/formatAddress';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatMoment,
  formatRelativeDay,
} from '../../src/domain/formatDate';
import {
  formatArea,
  formatDistance,
  formatEuros,
  formatPricePerM2,
} from '../../src/domain/formatNumber';

const NOW = new Date(2027, 0, 10, 0, 30);

test.each([
  [formatEuros(1_245_000), '1 245 000 €'],
  [formatPricePerM2(4869.6), '4 870 €/m²'],
  [formatArea(642), '642 m²'],
  [formatDistance(140, 'fr'), '140 m'],
  [formatDistance(999.6, 'fr'), '1 km'],
  [formatDistance(1240, 'fr'), '1,2 km'],
  [formatDistance(1240, 'en'), '1.2 km'],
])('%s has thin spaces', (actual, expected) => {
  expect(actual).toBe(expected.replaceAll(' ', '\u202f'));
});

test.each([
  [formatDate('2026-05-12', 'fr'), '12\u00a0mai 2026'],
  [formatDate('2026-05-01', 'en'), '1\u00a0May 2026'],
  [formatDay('2027-02-01', 'fr', NOW), '1er\u00a0février'],
  [formatDay('2026-12-28', 'fr', NOW), '28\u00a0décembre 2026'],
  [formatDateTime(new Date(2027, 0, 4, 9, 12), 'fr', NOW), '4\u00a0janvier, 9\u00a0h\u00a012'],
  [formatRelativeDay(NOW, 'fr', NOW), 'aujourd’hui'],
  [formatRelativeDay(new Date(2027, 0, 9, 23, 50), 'fr', NOW), 'hier'],
  [formatRelativeDay('2027-01-04', 'fr', NOW), '4\u00a0janv.'],
  [formatMoment(NOW, 'en', NOW), 'today at 0:30'],
  [formatMoment(new Date(2027, 0, 4, 6), 'fr', NOW), 'le 4\u00a0janv. à 6\u00a0h\u00a000'],
])('a date reads "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});

test('an inline address cannot wrap after its postcode', () => {
  expect(formatInlineAddress('BP 42\n33090 Bordeaux')).toBe('BP 42, 33090\u00a0Bordeaux');
});
