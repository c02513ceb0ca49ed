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
