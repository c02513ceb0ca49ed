import { differenceInHours } from 'date-fns/differenceInHours';

import type { Entitlement } from './api.gen';

/** The stores charge a renewal during the last 24 hours of a period. */
const RENEWAL_WINDOW_HOURS = 24;

export type SubscriptionState = 'none' | 'active' | 'lapsed';

export function getSubscriptionState(entitlement: Entitlement | undefined): SubscriptionState {
  if (entitlement?.watchActive) return 'active';
  return entitlement?.expiresAt === undefined ? 'none' : 'lapsed';
}

/** True when the store may hold a renewal that the server has not seen. */
export function isRenewalDue({ watchActive, expiresAt }: Entitlement, now: Date | number): boolean {
  if (expiresAt === undefined) return false;
  return !watchActive || differenceInHours(expiresAt, now) < RENEWAL_WINDOW_HOURS;
}
