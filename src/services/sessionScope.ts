import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters';
import type { Session } from '../domain/api.gen';
import { i18n } from '../i18n';
import { attachAccountStores } from '../stores/accountStore';
import { clearSession } from '../stores/session';
import { createApi, type Api } from './client';
import { createQueryClient } from './queryClient';
import { persistQueries } from './queryPersistence';

/**
 * The client and cache of one session, or of the signed-out screens. Nothing is shared between
 * scopes, so a response that arrives after a sign-out cannot reach the next account.
 */
export type SessionScope = {
  session: Session | null;
  api: Api;
  queryClient: QueryClient;
  /** Aborts when the scope is closed. */
  signal: AbortSignal;
  /** Resolves when the account's data on the phone is loaded. */
  loading: Promise<unknown>;
  /** Aborts the calls in flight, stops persistence and empties the memory. */
  close: () => void;
};

export function openSessionScope(adapters: Adapters, session: Session | null): SessionScope {
  const controller = new AbortController();
  const { signal } = controller;
  const queryClient = createQueryClient();
  const api = createApi({
    baseUrl: adapters.apiUrl,
    token: session?.token,
    getLanguage: () => i18n.language,
    signal,
    onUnauthorized: () => void clearSession(adapters.tokenStore, { hasExpired: true }),
  });
  const loading = session
    ? Promise.all([
        attachAccountStores(session.userId, signal),
        persistQueries(queryClient, session.userId, signal),
      ])
    : Promise.resolve();

  // Responses hold text in the language of their request.
  const refreshQueries = () => void queryClient.invalidateQueries();
  i18n.on('languageChanged', refreshQueries);

  function close() {
    controller.abort();
    i18n.off('languageChanged', refreshQueries);
    queryClient.clear();
  }

  return { session, api, queryClient, signal, loading, close };
}
