import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../adapters';
import { eraseAccountStorage } from '../stores/accountStore';
import { useDeletionAttemptStore } from '../stores/deletionAttempt';
import { useEraseReplyPhotos } from '../stores/replyPhotos';
import { clearSession, useSessionStore } from '../stores/session';
import { ACCOUNT_QUERY_KEY } from './account';
import { unwrap } from './client';
import { ConnectionError } from './errors';
import { useApi, useSessionScope, useUserId } from './SessionProvider';

/** Returns a function that erases everything that the phone holds for the account, and signs out. */
function useEraseLocalAccount() {
  const scope = useSessionScope();
  const userId = useUserId();
  const { tokenStore, documents, map } = useAdapters();
  const eraseReplyPhotos = useEraseReplyPhotos();
  return async () => {
    // The account is deleted, so a file that cannot be deleted must not keep the user signed in.
    await Promise.allSettled([
      eraseReplyPhotos(),
      documents.eraseAccount(userId),
      map.tileStore.deleteAllFiles(),
    ]);
    // Closing first prevents a pending write from recreating a key.
    scope.close();
    await Promise.all([clearSession(tokenStore), eraseAccountStorage(userId)]);
  };
}

/** Deletes the account on the server, then on the phone. */
export function useDeleteAccount() {
  const api = useApi();
  const eraseLocalAccount = useEraseLocalAccount();
  const recordAttempt = useDeletionAttemptStore((state) => state.recordAttempt);
  return useMutation({
    mutationFn: async () => {
      // An app that leaves the foreground may be killed before the response.
      const unsubscribe = focusManager.subscribe(recordAttempt);
      await unwrap(api.DELETE('/me')).finally(unsubscribe);
      await eraseLocalAccount();
    },
    onError: (error) => {
      if (error instanceof ConnectionError) recordAttempt();
    },
  });
}

/**
 * Finishes a deletion whose response was lost. It took place if the server refuses the session
 * without having returned the account since the attempt.
 */
export function useDeletionRecovery() {
  const queryClient = useQueryClient();
  const eraseLocalAccount = useEraseLocalAccount();

  const finishDeletion = useEffectEvent(() => {
    const { attemptedAt } = useDeletionAttemptStore.getState();
    const fetchedAt = queryClient.getQueryState(ACCOUNT_QUERY_KEY)?.dataUpdatedAt;
    // Without a cached account, the time of its last read is unknown.
    if (attemptedAt === null || !fetchedAt) return;
    if (attemptedAt > fetchedAt) void eraseLocalAccount();
  });

  // The listener runs before the session's stores, which list the photos, are emptied.
  useEffect(
    () => useSessionStore.subscribe(({ hasExpired }) => hasExpired && finishDeletion()),
    [],
  );
}
