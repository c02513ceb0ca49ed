import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { QUERY_STORAGE } from '../../src/config/network';
import { openSessionScope, type SessionScope } from '../../src/services/sessionScope';
import { createFakeAdapters } from '../support/fakeAdapters';

let scope: SessionScope | undefined;

async function openSession(userId = 'first') {
  // The persister saves in a macrotask after each fetch.
  await jest.advanceTimersByTimeAsync(1);
  scope?.close();
  scope = openSessionScope(createFakeAdapters(), { token: 'token', userId });
  await scope.loading;
  return scope.queryClient;
}

async function fetchValue(queryClient: QueryClient, key: string, value: string, persist = true) {
  await queryClient.fetchQuery({ queryKey: [key], queryFn: () => value, meta: { persist } });
  await jest.advanceTimersByTimeAsync(1);
}

async function readAfterRestart(key: string, userId?: string) {
  return (await openSession(userId)).getQueryData([key]);
}

beforeEach(() => AsyncStorage.clear());

afterEach(() => scope?.close());

test('a query that opts in is restored', async () => {
  await fetchValue(await openSession(), 'a', 'value');

  expect(await readAfterRestart('a')).toBe('value');
});

test('a query that does not opt in is not stored', async () => {
  await fetchValue(await openSession(), 'a', 'value', false);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the queries of one account are not restored for another', async () => {
  await fetchValue(await openSession(), 'a', 'value');

  expect(await readAfterRestart('a', 'second')).toBeUndefined();
});

test('setQueryData on a restored query is saved', async () => {
  await fetchValue(await openSession(), 'a', 'old');
  (await openSession()).setQueryData(['a'], 'new');

  expect(await readAfterRestart('a')).toBe('new');
});

test('data set before the first observer is saved once that observer opts in', async () => {
  const queryClient = await openSession();
  queryClient.setQueryData(['a'], 'value');
  const options = { queryKey: ['a'], queryFn: () => 'fetched', meta: { persist: true } };
  new QueryObserver(queryClient, options).subscribe(() => {});

  expect(await readAfterRestart('a')).toBe('value');
});

test('a query that left memory is restored without the network', async () => {
  const queryClient = await openSession();
  await fetchValue(queryClient, 'a', 'value');
  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);
  expect(queryClient.getQueryData(['a'])).toBeUndefined();
  const queryFn = () => Promise.reject(new Error('offline'));

  expect(await queryClient.fetchQuery({ queryKey: ['a'], queryFn, meta: { persist: true } })).toBe(
    'value',
  );
});

test('an entry older than maxAge is discarded', async () => {
  await fetchValue(await openSession(), 'a', 'value');
  jest.setSystemTime(Date.now() + QUERY_STORAGE.maxAgeMs + 1000);

  expect(await readAfterRestart('a')).toBeUndefined();
});

test('the oldest entry is evicted past the size limit, across launches', async () => {
  const value = 'x'.repeat(QUERY_STORAGE.maxSize * 0.4);
  for (const key of ['c', 'a', 'b']) await fetchValue(await openSession(), key, value);

  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
    'account/first/query-["a"]',
    'account/first/query-["b"]',
  ]);
});

test('an oversized response evicts nothing', async () => {
  const queryClient = await openSession();
  await fetchValue(queryClient, 'small', 'value');
  await fetchValue(queryClient, 'large', 'x'.repeat(QUERY_STORAGE.maxSize));

  expect(await AsyncStorage.getAllKeys()).toEqual(['account/first/query-["small"]']);
});

test('a result that arrives after the session ended is stored nowhere', async () => {
  const firstClient = await openSession();
  const secondClient = await openSession('second');
  await fetchValue(firstClient, 'a', 'late');

  expect(secondClient.getQueryData(['a'])).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
