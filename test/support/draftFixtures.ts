import { createDraft, type Draft } from '../../src/domain/draft';
import { buildParcel, REQUEST_ID } from './fixtures';

/** A signed draft on its last step. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...createDraft(REQUEST_ID, buildParcel(), new Date()),
    step: 'submit',
    reason: 'neighbourhood',
    reasonText: 'Un arbre de cette parcelle menace ma toiture.',
    signature: [Array.from({ length: 12 }, (_, index) => ({ x: index / 20, y: 0.5 }))],
    ...overrides,
  };
}
