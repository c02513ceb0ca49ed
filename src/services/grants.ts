import type { Billing } from '../adapters/commerce/types';
import type { Purchase } from '../domain/api.gen';
import { usePendingGrantStore, type Grant } from '../stores/pendingGrants';
import { unwrap, type Api } from './client';
import { ApiError } from './errors';

const RECEIPT_REFUSAL_CODES = ['receipt_rejected', 'receipt_already_used'];

/** `signal` aborts at the end of the session that `api` belongs to. */
type GrantContext = { api: Api; billing: Billing; signal: AbortSignal };

/** `pending`: the outcome is unknown, and the grant stays on the phone for another attempt. */
export type GrantOutcome = 'granted' | 'pending' | 'failed';

/** The store keeps an unacknowledged purchase, even across a reinstall, so the server goes first. */
async function redeemReceipt({ api, billing }: GrantContext, receipt: string) {
  const purchase = await unwrap(api.POST('/purchases', { body: { receipt } }));
  await billing.validate(receipt);
  return purchase;
}

/** Returns false once the ID has expired. Until then the ad provider may still confirm the video. */
async function claimReward({ api }: GrantContext, id: string): Promise<boolean> {
  try {
    await unwrap(api.POST('/rewards/{id}/claim', { params: { path: { id } } }));
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}

function isReceiptRefusal(error: unknown): boolean {
  return error instanceof ApiError && RECEIPT_REFUSAL_CODES.includes(error.code);
}

/** Saves `grant` on the phone until the server responds. Rejects when it refuses the receipt. */
export async function submitGrant(context: GrantContext, grant: Grant): Promise<GrantOutcome> {
  // The pending grants may be another account's by now. An unacknowledged receipt can be restored.
  if (context.signal.aborted) return 'pending';
  const { addGrant, removeGrant } = usePendingGrantStore.getState();
  addGrant(grant);
  try {
    if (grant.kind === 'receipt') await redeemReceipt(context, grant.proof);
    const isGranted = grant.kind === 'receipt' || (await claimReward(context, grant.proof));
    removeGrant(grant);
    return isGranted ? 'granted' : 'failed';
  } catch (error) {
    if (!isReceiptRefusal(error)) return 'pending';
    removeGrant(grant);
    throw error;
  }
}

/** Sends every receipt that the store holds. A refused receipt does not stop the others. */
export async function restoreReceipts(context: GrantContext) {
  const purchases: Purchase[] = [];
  const refusals: unknown[] = [];
  for (const receipt of await context.billing.restore()) {
    try {
      purchases.push(await redeemReceipt(context, receipt));
    } catch (error) {
      if (!isReceiptRefusal(error)) throw error;
      refusals.push(error);
    }
  }
  if (purchases.length === 0 && refusals.length > 0) throw refusals[0];
  return purchases;
}
