import type { Reason } from './api.gen';

export const REASONS = [
  'neighbourhood',
  'purchase',
  'access',
  'works',
  'inheritance',
  'dispute',
  'other',
] as const satisfies Reason[];

export const MIN_REASON_LENGTH = 20;
export const MAX_REASON_LENGTH = 500;

const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Variation_Selector}]/gu;
const IGNORED_CHARACTERS = /[\u0300-\u036f-]/g;
const CANVASSING_TERMS = /prospection|demarchage|mailing|publipostage|canvassing/;

/** Restates the server's rule for offline use. Both run server/testdata/canvassing-cases.json. */
export function isCanvassing(text: string): boolean {
  return CANVASSING_TERMS.test(text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, ''));
}

/** The text as the server validates and prints it. Pasted text can hold invisible characters. */
function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replaceAll('\r\n', '\n').normalize('NFC').trim();
}

/** Counts code points, as the server does. */
export function countReasonCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

export function validateReasonText(text: string) {
  if (isCanvassing(normalizeText(text))) return 'canvassing';
  const characterCount = countReasonCharacters(text);
  if (characterCount < MIN_REASON_LENGTH) return 'tooShort';
  if (characterCount > MAX_REASON_LENGTH) return 'tooLong';
  return undefined;
}
