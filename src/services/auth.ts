import { noop, useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import { leaveSession, saveSession } from '../stores/session';
import { unwrap } from './client';
import { revokeOrphanedToken } from './revocation';
import { useApi, useUserId } from './SessionProvider';

export function useSendCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => unwrap(api.POST('/auth/code', { body: { email } })),
  });
}

export function useVerifyCode() {
  const api = useApi();
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async (body: { email: string; code: string }) => {
      const session = await unwrap(api.POST('/auth/verify', { body }));
      await revokeOrphanedToken(adapters);
      await saveSession(adapters.tokenStore, session);
    },
    onSuccess: () => adapters.haptics.playSuccess(),
  });
}

/** Returns a function that signs out at once, offline too. Drafts and photos stay on the phone. */
export function useSignOut() {
  const userId = useUserId();
  const { tokenStore, documents } = useAdapters();
  return async () => {
    await leaveSession(tokenStore);
    // The PDFs are a cache that only this account reads, so one that remains is harmless.
    await documents.eraseAccount(userId).catch(noop);
  };
}

/** Revokes the token of a sign-out, and retries when the network or the foreground returns. */
export function usePendingRevocation() {
  const adapters = useAdapters();
  useQuery({
    queryKey: ['pendingRevocation'],
    queryFn: () => revokeOrphanedToken(adapters),
    staleTime: 0,
  });
}
