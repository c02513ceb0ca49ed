import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { paths, Request } from '../domain/api.gen';
import { ACCOUNT_QUERY_KEY } from './account';

type RequestPage = paths['/requests']['get']['responses'][200]['content']['application/json'];
type RequestPages = InfiniteData<RequestPage>;

/** The prefix of the list's key and of every detail's key. */
export const REQUESTS_QUERY_KEY = ['requests'];
export const LIST_QUERY_KEY = [...REQUESTS_QUERY_KEY, 'list'];
export const getDetailQueryKey = (id: string) => [...REQUESTS_QUERY_KEY, 'detail', id];

export function flattenPages(pages: RequestPage[] = []): Request[] {
  return pages.flatMap((page) => page.requests);
}

export function findListedRequest(queryClient: QueryClient, id: string): Request | undefined {
  const list = queryClient.getQueryData<RequestPages>(LIST_QUERY_KEY);
  return flattenPages(list?.pages).find((request) => request.id === id);
}

/** Shows `request` in the cached list at once, then reloads the list and the credit balance. */
export function propagateChange(queryClient: QueryClient, request: Request) {
  queryClient.setQueryData<RequestPages>(
    LIST_QUERY_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => {
          const others = page.requests.filter(({ id }) => id !== request.id);
          return { ...page, requests: pageIndex === 0 ? [request, ...others] : others };
        }),
      },
  );
  void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

/** Copies a fetched page to the cached details, and reloads the credit balance after a bounce. */
export function propagatePage(queryClient: QueryClient, page: RequestPage) {
  for (const request of page.requests) {
    const queryKey = getDetailQueryKey(request.id);
    if (queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, request);
  }
  const cachedPage = queryClient.getQueryData<RequestPages>(LIST_QUERY_KEY)?.pages[0];
  if (cachedPage && cachedPage.countByStatus.failed !== page.countByStatus.failed) {
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }
}

/** Caches a request that the server has just created or changed. */
export function storeRequest(queryClient: QueryClient, request: Request) {
  const queryKey = getDetailQueryKey(request.id);
  // A read that started before the change would bring the old status back.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, request);
  propagateChange(queryClient, request);
}
