import { buildInitialsSignature } from '../../src/domain/initialsSignature';
import { isSignatureComplete } from '../../src/domain/signature';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

test('every pair of initials is a complete signature', () => {
  const signatures = LETTERS.map((letter) => buildInitialsSignature(`${letter} ${letter}`));
  expect(signatures.every(isSignatureComplete)).toBe(true);
});

test('every letter has its own shape', () => {
  const shapes = LETTERS.map((letter) => JSON.stringify(buildInitialsSignature(letter)));
  expect(new Set(shapes).size).toBe(LETTERS.length);
});

test('an accented initial is drawn as its base letter', () => {
  expect(buildInitialsSignature('Élise Çelik')).toEqual(buildInitialsSignature('Elise Celik'));
});

test('an initial outside the Latin alphabet is drawn as a cross', () => {
  expect(buildInitialsSignature('Жанна')).toEqual(buildInitialsSignature('X'));
});
