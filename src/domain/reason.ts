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

const IGNORED_CHARACTERS = /[\u0300-\u036f-]/g;
const CANVASSING_TERMS = /prospection|demarchage|mailing|publipostage|canvassing/;

/** Restates the server's rule for offline use. Both run server/testdata/canvassing-cases.json. */
export function isCanvassing(text: string): boolean {
  return CANVASSING_TERMS.test(text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTERS, ''));
}

/** Counts as the server does: code points of the trimmed text in NFC. */
export function countReasonCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}

export function validateReasonText(text: string) {
  if (isCanvassing(text)) return 'canvassing';
  const characterCount = countReasonCharacters(text);
  if (characterCount < MIN_REASON_LENGTH) return 'tooShort';
  if (characterCount > MAX_REASON_LENGTH) return 'tooLong';
  return undefined;
}
