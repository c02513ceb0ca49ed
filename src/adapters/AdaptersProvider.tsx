import { createContext, use, type ReactNode } from 'react';

import type { Adapters } from './types';

const AdaptersContext = createContext<Adapters | null>(null);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters must be called inside an AdaptersProvider.');
  return adapters;
}
