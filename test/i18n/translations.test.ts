import type { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';

function flattenTexts(node: unknown, key = ''): [key: string, text: string][] {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node as object).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
}

function listPlaceholders(resources: object) {
  return Object.fromEntries(
    flattenTexts(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{.+?\}\}/g))].sort(),
    ]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});

test('no text is empty', () => {
  expect(flattenTexts({ fr, en }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('French has curly apostrophes and no breaking space before high punctuation', () => {
  expect(flattenTexts(fr).filter(([, text]) => /'| [:;?!»]|« /.test(text))).toEqual([]);
});

test('French uses the singular for zero on an engine without Intl.PluralRules', () => {
  const nativeRules = Intl.PluralRules;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    jest.isolateModules(() => {
      const isolated = jest.requireActual<{ i18n: typeof i18n }>('../../src/i18n').i18n;
      expect(isolated.services.pluralResolver.getSuffix('fr', 0)).toBe('_one');
    });
  } finally {
    Object.assign(Intl, { PluralRules: nativeRules });
  }
});
