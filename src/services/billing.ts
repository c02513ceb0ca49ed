import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { useAdapters } from '../adapters';
import type { ProductId } from '../adapters/commerce/types';
import { isRenewalDue } from '../domain/entitlement';
import { getNextOffset, mergePages, PAGE_SIZE } from '../domain/paging';
import { usePendingGrantStore, type Grant } from '../stores/pendingGrants';
import { ACCOUNT_QUERY_KEY, useAccount } from './account';
import { unwrap } from './client';
import { restoreReceipts, submitGrant, type GrantOutcome } from './grants';
import { useApi, useSessionScope } from './SessionProvider';
import { WATCHES_QUERY_KEY } from './watches';

const PURCHASES_QUERY_KEY = ['purchases'];
const RENEWAL_CHECK_INTERVAL_MS = hoursToMilliseconds(1);

export type CheckoutOutcome = GrantOutcome | 'cancelled' | 'unavailable';

/** `data` is null when the store does not sell `id`. */
export function useProduct(id: ProductId) {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    select: (products) => products.find((product) => product.id === id) ?? null,
  });
}

export function usePurchaseHistory() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: PURCHASES_QUERY_KEY,
    queryFn: ({ pageParam: offset, signal }) =>
      unwrap(api.GET('/purchases', { params: { query: { offset, limit: PAGE_SIZE } }, signal })),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(offset, page.totalCount),
    select: ({ pages }) => mergePages(pages.map((page) => page.purchases)),
    meta: { persist: true },
  });
}

/** The balance and the subscription on screen change only when the server is read again. */
function useGrants() {
  const { api, signal } = useSessionScope();
  const context = { api, signal, billing: useAdapters().billing };
  const queryClient = useQueryClient();

  async function refreshAccount() {
    await Promise.all(
      [ACCOUNT_QUERY_KEY, PURCHASES_QUERY_KEY, WATCHES_QUERY_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  }

  async function redeemGrant(grant: Grant) {
    const outcome = await submitGrant(context, grant);
    if (outcome === 'granted') await refreshAccount();
    return outcome;
  }

  async function restorePurchases() {
    const purchases = await restoreReceipts(context);
    if (purchases.length > 0) await refreshAccount();
    return purchases;
  }

  return { redeemGrant, restorePurchases };
}

export function usePurchase(id: ProductId) {
  const { billing } = useAdapters();
  const { redeemGrant } = useGrants();
  return useMutation({
    mutationFn: async (): Promise<CheckoutOutcome> => {
      const result = await billing.purchase(id);
      if (result.status !== 'purchased') return result.status;
      return redeemGrant({ kind: 'receipt', proof: result.receipt });
    },
  });
}

export function useRewardedVideo() {
  const api = useApi();
  const { rewards } = useAdapters();
  const { redeemGrant } = useGrants();
  return useMutation({
    mutationFn: async (): Promise<CheckoutOutcome> => {
      const { id } = await unwrap(api.POST('/rewards'));
      const result = await rewards.showRewarded(id);
      if (result === 'completed') return redeemGrant({ kind: 'reward', proof: id });
      return result === 'dismissed' ? 'cancelled' : result;
    },
  });
}

export function useRestorePurchases() {
  const { restorePurchases } = useGrants();
  return useMutation({ mutationFn: restorePurchases });
}

/** Sends the grants that an earlier attempt left on the phone, and returns their outcomes. */
export function useRetryGrants() {
  const { redeemGrant } = useGrants();
  return useMutation({
    mutationFn: () => Promise.all(usePendingGrantStore.getState().grants.map(redeemGrant)),
  });
}

/** The store renews a subscription without telling the server, so the app forwards the receipts. */
export function useRenewalCheck() {
  const { data: account, dataUpdatedAt } = useAccount();
  const { restorePurchases } = useGrants();
  useQuery({
    queryKey: ['renewalCheck', account?.entitlement],
    queryFn: restorePurchases,
    enabled: account !== undefined && isRenewalDue(account.entitlement, dataUpdatedAt),
    staleTime: RENEWAL_CHECK_INTERVAL_MS,
  });
}
