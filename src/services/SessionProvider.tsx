import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAdapters } from '../adapters';
import { useSessionStore } from '../stores/session';
import type { Api } from './client';
import { openSessionScope, type SessionScope } from './sessionScope';

const SessionScopeContext = createContext<SessionScope | null>(null);

/** Mounts `children` again for each session, once the data of its account is loaded. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const session = useSessionStore((state) => state.session);
  const [loadedScope, setLoadedScope] = useState<SessionScope>();

  useEffect(() => {
    let isCurrent = true;
    const scope = openSessionScope(adapters, session);
    void scope.loading.then(() => isCurrent && setLoadedScope(scope));
    return () => {
      isCurrent = false;
      scope.close();
    };
  }, [adapters, session]);

  if (loadedScope?.session !== session) return null;
  return (
    <SessionScopeContext value={loadedScope}>
      <QueryClientProvider client={loadedScope.queryClient}>{children}</QueryClientProvider>
    </SessionScopeContext>
  );
}

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error('useSessionScope must be called inside a SessionProvider.');
  return scope;
}

export function useApi(): Api {
  return useSessionScope().api;
}

export function useUserId(): string {
  const { session } = useSessionScope();
  if (!session) throw new Error('useUserId must be called in a signed-in screen.');
  return session.userId;
}
