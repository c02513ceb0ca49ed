import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../adapters';
import { eraseAccountStorage } from '../stores/accountStore';
import { useDeletionAttemptStore } from '../stores/deletionAttempt';
import { useEraseReplyPhotos } from '../stores/replyPhotos';
import { clearSession, useSessionStore } from '../stores/session';
import { useAccount } from './account';
import { unwrap } from './client';
import { ConnectionError } from './errors';
import { useApi, useSessionScope, useUserId } from './SessionProvider';

/** Returns a function that erases everything that the phone holds for the account, and signs out. */
function useEraseLocalAccount() {
  const scope = useSessionScope();
  const userId = useUserId();
  const { tokenStore, documents } = useAdapters();
  const eraseReplyPhotos = useEraseReplyPhotos();
  return async () => {
    // The account is gone, so a file that cannot be deleted must not keep the user signed in.
    await Promise.allSettled([eraseReplyPhotos(), documents.eraseAccount(userId)]);
    // Closing first prevents a pending write from recreating a key.
    scope.close();
    await Promise.all([clearSession(tokenStore), eraseAccountStorage(userId)]);
  };
}

/** Deletes the account on the server, then on the phone. */
export function useDeleteAccount() {
  const api = useApi();
  const eraseLocalAccount = useEraseLocalAccount();
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.DELETE('/me'));
      await eraseLocalAccount();
    },
    onError: (error) => {
      if (error instanceof ConnectionError) useDeletionAttemptStore.getState().recordAttempt();
    },
  });
}

/**
 * Finishes a deletion whose answer was lost. It took place if the server refuses the session
 * without having returned the account since the attempt.
 */
export function useDeletionRecovery() {
  const { dataUpdatedAt } = useAccount();
  const eraseLocalAccount = useEraseLocalAccount();

  const finishDeletion = useEffectEvent(() => {
    const { attemptedAt } = useDeletionAttemptStore.getState();
    // Without a cached account, nothing shows that it was not read since.
    if (attemptedAt !== null && dataUpdatedAt > 0 && attemptedAt > dataUpdatedAt)
      void eraseLocalAccount();
  });

  // The listener runs before the session's stores, which list the photos, are emptied.
  useEffect(
    () => useSessionStore.subscribe(({ hasExpired }) => hasExpired && finishDeletion()),
    [],
  );
}
