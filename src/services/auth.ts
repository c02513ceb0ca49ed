import { noop, useMutation } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import { eraseAccountStorage } from '../stores/accountStore';
import { clearSession, saveSession } from '../stores/session';
import { unwrap } from './client';
import { useApi, useSessionScope, useUserId } from './SessionProvider';

export function useSendCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => unwrap(api.POST('/auth/code', { body: { email } })),
  });
}

export function useVerifyCode() {
  const api = useApi();
  const { tokenStore, haptics } = useAdapters();
  return useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      saveSession(tokenStore, await unwrap(api.POST('/auth/verify', { body }))),
    onSuccess: () => haptics.playSuccess(),
  });
}

/** Returns a function that signs out, offline too. The account's data stays on the phone. */
export function useSignOut() {
  const api = useApi();
  const { tokenStore } = useAdapters();
  return async () => {
    await api.POST('/auth/logout').catch(noop);
    await clearSession(tokenStore);
  };
}

/** Returns a function that erases the account's stores and cached queries, then signs out. */
export function useEraseLocalAccount() {
  const scope = useSessionScope();
  const userId = useUserId();
  const { tokenStore } = useAdapters();
  return async () => {
    // Closing first prevents a pending write from recreating a key.
    scope.close();
    await Promise.all([clearSession(tokenStore), eraseAccountStorage(userId)]);
  };
}
