import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import type { ProfileInput } from '../domain/api.gen';
import { getSubscriptionState, type SubscriptionState } from '../domain/entitlement';
import { unwrap } from './client';
import { useApi, useUserId } from './SessionProvider';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/me', { signal })),
    meta: { persist: true },
  });
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileInput) => unwrap(api.PUT('/me', { body })),
    onSuccess: async (account) => {
      // A read that started before the update would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY, exact: true });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

export function useSubscriptionState(): SubscriptionState {
  return getSubscriptionState(useAccount().data?.entitlement);
}

/** Opens the share sheet on a JSON file of everything that the server stores about the user. */
export function useExportAccount() {
  const api = useApi();
  const userId = useUserId();
  const { documents } = useAdapters();
  return useMutation({
    mutationFn: async (fileName: string) => {
      const data = await unwrap(api.GET('/me/export'));
      const bytes = new TextEncoder().encode(JSON.stringify(data, null, 2));
      await documents.share(await documents.write(userId, fileName, bytes));
    },
  });
}
