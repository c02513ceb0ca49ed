export const LANGUAGES = ['fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'fr';

/** The first of `languageCodes` that the app speaks, or French. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  const matches = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return matches[0] ?? DEFAULT_LANGUAGE;
}
