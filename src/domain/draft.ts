import { z } from 'zod';

import type { Parcel } from './api.gen';
import { parcelSchema } from './parcelSchema';
import { REASONS } from './reason';

export const STEPS = ['parcel', 'reason', 'credit', 'mandate', 'preview', 'submit'] as const;

export type Step = (typeof STEPS)[number];

export const draftSchema = z.object({
  /** Becomes the request's ID, which makes the submit idempotent. */
  id: z.string(),
  parcel: parcelSchema,
  step: z.enum(STEPS),
  updatedAt: z.string(),
  officeId: z.string().optional(),
  lotNumbers: z.string(),
  confirmDuplicate: z.boolean(),
  reason: z.enum(REASONS).optional(),
  reasonText: z.string(),
  signature: z.array(z.array(z.object({ x: z.number(), y: z.number() }))),
  /** A submit may have reached the server. Until it answers, the draft is read-only. */
  isOutcomeUnknown: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;

export type DraftChange = Partial<Omit<Draft, 'id' | 'parcel' | 'updatedAt' | 'isOutcomeUnknown'>>;

export function createDraft(id: string, parcel: Parcel, now: Date): Draft {
  return {
    id,
    parcel,
    step: 'parcel',
    updatedAt: now.toISOString(),
    lotNumbers: '',
    confirmDuplicate: false,
    reasonText: '',
    signature: [],
    isOutcomeUnknown: false,
  };
}

/** From 1 to `STEPS.length`. */
export function getStepNumber(step: Step): number {
  return STEPS.indexOf(step) + 1;
}
