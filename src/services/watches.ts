import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Watch } from '../domain/api.gen';
import { usePendingUnwatchStore } from '../stores/pendingUnwatches';
import { ACCOUNT_QUERY_KEY, useSubscriptionState } from './account';
import { ALERTS_QUERY_KEY } from './alerts';
import { unwrap } from './client';
import { ApiError } from './errors';
import { useApi } from './SessionProvider';

export const WATCHES_QUERY_KEY = ['watches'];
const DELETE_MUTATION_KEY = ['deleteWatch'];

/** Includes the watches whose removal can still be undone. Idle for a user who never subscribed. */
export function useWatches() {
  const api = useApi();
  return useQuery({
    queryKey: WATCHES_QUERY_KEY,
    queryFn: async ({ signal }) => (await unwrap(api.GET('/watches', { signal }))).watches,
    enabled: useSubscriptionState() !== 'none',
    meta: { persist: true },
  });
}

function useUpdateWatches() {
  const queryClient = useQueryClient();
  return (update: (watches: Watch[]) => Watch[]) => {
    queryClient.setQueryData<Watch[]>(WATCHES_QUERY_KEY, (watches = []) => update(watches));
    // This also cancels a read that started before the change.
    void queryClient.invalidateQueries({ queryKey: WATCHES_QUERY_KEY });
  };
}

export function isSubscriptionRequired(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'subscription_required';
}

export function useCreateWatch() {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateWatches = useUpdateWatches();
  return useMutation({
    mutationFn: (parcelId: string) => unwrap(api.POST('/watches', { body: { parcelId } })),
    onSuccess: (watch) => {
      usePendingUnwatchStore.getState().removeUnwatch(watch.id);
      updateWatches((watches) => [watch, ...watches.filter(({ id }) => id !== watch.id)]);
    },
    onError: async (error) => {
      if (!isSubscriptionRequired(error)) return;
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });
}

export function useDeleteWatch() {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateWatches = useUpdateWatches();
  return useMutation({
    mutationKey: DELETE_MUTATION_KEY,
    mutationFn: async (id: string) => {
      try {
        await unwrap(api.DELETE('/watches/{id}', { params: { path: { id } } }));
      } catch (error) {
        const isAlreadyDeleted = error instanceof ApiError && error.status === 404;
        if (!isAlreadyDeleted) throw error;
      }
    },
    onSuccess: async (_result, id) => {
      updateWatches((watches) => watches.filter((watch) => watch.id !== id));
      await queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
    },
    onSettled: (_result, _error, id) => usePendingUnwatchStore.getState().removeUnwatch(id),
  });
}

export function useIsDeletingWatch(watchId: string | undefined): boolean {
  const count = useIsMutating({
    mutationKey: DELETE_MUTATION_KEY,
    predicate: (mutation) => mutation.state.variables === watchId,
  });
  return count > 0;
}
