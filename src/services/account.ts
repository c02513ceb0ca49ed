import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ProfileInput } from '../domain/api.gen';
import { unwrap } from './client';
import { useApi } from './SessionProvider';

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
