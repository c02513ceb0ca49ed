import { z } from 'zod';

import type { Office, Parcel, RequestInput } from './api.gen';
import { parcelSchema } from './parcelSchema';
import { REASONS } from './reason';

export const STEPS = ['parcel', 'reason', 'credit', 'mandate', 'preview', 'submit'] as const;

export const MAX_LOT_NUMBERS_LENGTH = 60;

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
  /** A submit may have reached the server. Until it responds, the draft is read-only. */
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

/** False while the user has entered nothing worth keeping. */
export function hasUserInput({ lotNumbers, reason, reasonText }: Draft): boolean {
  return reason !== undefined || (lotNumbers + reasonText).trim() !== '';
}

/** `offices` is nearest first, and the nearest is the default. */
export function selectOffice(offices: Office[], officeId: string | undefined): Office | undefined {
  return offices.find((office) => office.id === officeId) ?? offices[0];
}

/** Depends on the draft alone, so that a retry sends the same body. */
export function buildRequestInput(draft: Draft): RequestInput {
  const { id, parcel, reason, reasonText, signature, officeId, lotNumbers, confirmDuplicate } =
    draft;
  if (!reason) throw new Error(`Draft ${id} reached step ${draft.step} without a reason.`);
  return {
    id,
    parcelId: parcel.id,
    reason,
    reasonText,
    signature,
    officeId,
    lotNumbers,
    confirmDuplicate,
  };
}

/** Where the user can remove the cause of a refusal. */
export type Correction = 'parcel' | 'reason' | 'credit' | 'mandate' | 'profile';

const CORRECTIONS_BY_FIELD_OR_CODE: Partial<Record<string, Correction>> = {
  officeId: 'parcel',
  lotNumbers: 'parcel',
  reasonText: 'reason',
  signature: 'mandate',
  fullName: 'profile',
  address: 'profile',
  city: 'profile',
  profile_incomplete: 'profile',
  no_credit: 'credit',
};

export function findCorrection(refusal: { code: string; field?: string }): Correction | undefined {
  return CORRECTIONS_BY_FIELD_OR_CODE[refusal.field ?? refusal.code];
}
