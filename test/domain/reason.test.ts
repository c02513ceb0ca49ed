import cases from '../../server/testdata/canvassing-cases.json';
import { countReasonCharacters, isCanvassing, validateReasonText } from '../../src/domain/reason';

test.each(cases)('isCanvassing is $isCanvassing for $text', ({ text, isCanvassing: expected }) => {
  expect(isCanvassing(text)).toBe(expected);
});

test.each([
  [19, 'tooShort'],
  [20, undefined],
  [500, undefined],
  [501, 'tooLong'],
])('a text of %i characters gives %s', (length, expected) => {
  expect(validateReasonText('a'.repeat(length))).toBe(expected);
});

test('canvassing is reported before the length', () => {
  expect(validateReasonText('mailing')).toBe('canvassing');
});

test('surrounding whitespace is not counted', () => {
  expect(countReasonCharacters('  un arbre \n')).toBe(8);
});

test('a decomposed accent and a surrogate pair each count once', () => {
  expect(countReasonCharacters('e\u0301🌳')).toBe(2);
});

test.each([
  ['a zero-width space', 'publi\u200bpostage de voisins'],
  ['a soft hyphen', 'démar\u00adchage des propriétaires'],
  ['a variation selector', 'Campagne de mail\ufe0fing du quartier'],
])('%s does not hide a canvassing term', (_, text) => {
  expect(validateReasonText(text)).toBe('canvassing');
});

test('invisible characters are not counted', () => {
  expect(countReasonCharacters('\u202a un\u200b arbre\ufe0f')).toBe(8);
});

test('a Windows line break counts once', () => {
  expect(countReasonCharacters('un\r\narbre')).toBe(8);
});
