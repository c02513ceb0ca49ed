import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop, type Query, type QueryClient } from '@tanstack/react-query';

import { QUERY_STORAGE } from '../config/network';
import { getQueryPrefix, openQueryStorage } from './queryStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

const isOptedIn = (query: Query) => query.meta?.persist === true;

/**
 * Restores the saved queries of `userId`, then saves those with `meta: { persist: true }`
 * until `signal` aborts.
 */
export async function persistQueries(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
) {
  const prefix = getQueryPrefix(userId);
  const storage = await openQueryStorage({ maxSize: QUERY_STORAGE.maxSize, signal });
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    buster: QUERY_STORAGE.version,
    maxAge: QUERY_STORAGE.maxAgeMs,
    filters: { predicate: isOptedIn },
  });

  // `persisterFn` saves each fetch, and restores a query that was garbage collected from memory.
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, persister: persister.persisterFn },
  });
  await persister.restoreQueries(queryClient);

  // The persister ignores `setQueryData`, and a query that it creates has no `meta` until a
  // component observes it.
  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    const isStored = storage.getItem(`${prefix}-${query.queryHash}`) !== undefined;
    const isManualUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    const isFirstObserved =
      event.type === 'observerAdded' && !isStored && query.state.data !== undefined;
    if ((isManualUpdate || isFirstObserved) && (isStored || isOptedIn(query))) {
      persister.persistQuery(query).catch(noop);
    }
  });
}
