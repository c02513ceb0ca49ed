import { noop, useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import { clearSession, saveSession } from '../stores/session';
import { unwrap } from './client';
import { revokeLeftoverToken, revokeToken } from './revocation';
import { useApi, useSessionScope, useUserId } from './SessionProvider';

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
      await revokeLeftoverToken(adapters);
      await saveSession(adapters.tokenStore, session);
    },
    onSuccess: () => adapters.haptics.playSuccess(),
  });
}

/**
 * Returns a function that signs out, offline too. Drafts and photos stay on the phone. When the
 * server was not reached, the token is kept without a session, for `usePendingRevocation`.
 */
export function useSignOut() {
  const { session } = useSessionScope();
  const userId = useUserId();
  const { apiUrl, tokenStore, documents } = useAdapters();
  return async () => {
    if (!session) return;
    const isRevoked = await revokeToken(apiUrl, session.token);
    await clearSession(tokenStore);
    if (!isRevoked) await tokenStore.setToken(session.token).catch(noop);
    await documents.eraseAccount(userId).catch(noop);
  };
}

/** Finishes an offline sign-out at launch, and when the network or the foreground returns. */
export function usePendingRevocation() {
  const adapters = useAdapters();
  useQuery({
    queryKey: ['pendingRevocation'],
    queryFn: () => revokeLeftoverToken(adapters),
    staleTime: 0,
  });
}
