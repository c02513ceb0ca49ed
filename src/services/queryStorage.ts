import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';

import { getAccountPrefix } from '../stores/accountStore';

const QUERY_SEGMENT = 'query';

export function getQueryPrefix(userId: string): string {
  return getAccountPrefix(userId) + QUERY_SEGMENT;
}

function readUpdateTime(text: string): number {
  try {
    return (JSON.parse(text) as PersistedQuery).state.dataUpdatedAt;
  } catch {
    return 0;
  }
}

/** The persisted queries of every account, oldest first. */
async function readEntries() {
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await AsyncStorage.multiGet(
    keys.filter((key) => key.split('/')[2]?.startsWith(QUERY_SEGMENT)),
  );
  return pairs
    .flatMap(([key, text]) => (text === null ? [] : [{ key, text, time: readUpdateTime(text) }]))
    .sort((first, second) => first.time - second.time);
}

type Options = {
  /** In characters, for all accounts together. */
  maxSize: number;
  /** Nothing is written after it aborts. */
  signal: AbortSignal;
};

/** The storage of the query persister: one key a query, evicting the least recently written. */
export async function openQueryStorage({ maxSize, signal }: Options) {
  // The storage is only a cache, so the app starts without it when it cannot be read.
  const entries = await readEntries().catch(() => []);
  // A Map iterates in insertion order, which is the eviction order.
  const textsByKey = new Map(entries.map(({ key, text }) => [key, text]));

  function evictOldest(): string[] {
    let size = [...textsByKey].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
    const evictedKeys: string[] = [];
    for (const [key, text] of textsByKey) {
      if (size <= maxSize) break;
      size -= key.length + text.length;
      textsByKey.delete(key);
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  async function removeItem(key: string) {
    textsByKey.delete(key);
    await AsyncStorage.removeItem(key);
  }

  async function setItem(key: string, text: string) {
    if (signal.aborted) return;
    // One oversized response must not evict all the others.
    if (text.length > maxSize / 2) return removeItem(key);
    textsByKey.delete(key);
    textsByKey.set(key, text);
    const removals = evictOldest().map((evictedKey) => AsyncStorage.removeItem(evictedKey));
    await Promise.all([...removals, AsyncStorage.setItem(key, text)]);
  }

  return {
    getItem: (key: string) => textsByKey.get(key),
    entries: () => [...textsByKey],
    setItem,
    removeItem,
  };
}
