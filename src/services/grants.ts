import type { Billing } from '../adapters/commerce/types';
import type { Purchase } from '../domain/api.gen';
import { usePendingGrantStore, type Grant } from '../stores/pendingGrants';
import { unwrap, type Api } from './client';
import { ApiError } from './errors';

const RECEIPT_REFUSAL_CODES = ['receipt_rejected', 'receipt_already_used'];

export type GrantContext = { api: Api; billing: Billing };

/** `pending`: the outcome is unknown, and the grant stays on the phone for another attempt. */
export type GrantOutcome = 'granted' | 'pending' | 'failed';

/** Returns null when the store does not know `receipt`. */
async function redeemReceipt({ api, billing }: GrantContext, receipt: string) {
  if (!(await billing.validate(receipt))) return null;
  return unwrap(api.POST('/purchases', { body: { receipt } }));
}

/**
 * An unconfirmed reward is not refused for good, because the ad provider can report late. It ends
 * as a 404 when its ID expires.
 */
function isFinalRefusal(error: unknown, kind: Grant['kind']): boolean {
  if (!(error instanceof ApiError)) return false;
  return kind === 'receipt' ? RECEIPT_REFUSAL_CODES.includes(error.code) : error.status === 404;
}

async function sendGrant(context: GrantContext, { kind, proof }: Grant): Promise<boolean> {
  if (kind === 'receipt') return (await redeemReceipt(context, proof)) !== null;
  await unwrap(context.api.POST('/rewards/{id}/claim', { params: { path: { id: proof } } }));
  return true;
}

/** Saves `grant` on the phone until the server answers. Rejects with the server's final refusal. */
export async function submitGrant(context: GrantContext, grant: Grant): Promise<GrantOutcome> {
  const { addGrant, removeGrant } = usePendingGrantStore.getState();
  addGrant(grant);
  try {
    const isGranted = await sendGrant(context, grant);
    removeGrant(grant);
    return isGranted ? 'granted' : 'failed';
  } catch (error) {
    if (!isFinalRefusal(error, grant.kind)) return 'pending';
    removeGrant(grant);
    throw error;
  }
}

/** Sends every receipt that the store holds. A refused receipt does not stop the others. */
export async function restoreReceipts(context: GrantContext) {
  const purchases: Purchase[] = [];
  const errors: unknown[] = [];
  for (const receipt of await context.billing.restore()) {
    try {
      const purchase = await redeemReceipt(context, receipt);
      if (purchase) purchases.push(purchase);
    } catch (error) {
      if (!isFinalRefusal(error, 'receipt')) throw error;
      errors.push(error);
    }
  }
  if (purchases.length === 0 && errors.length > 0) throw errors[0];
  return purchases;
}
