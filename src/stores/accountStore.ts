import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore, type StoreDefinition } from './persistedStore';

const attachersByName = new Map<string, (key: string, signal: AbortSignal) => Promise<void>>();

/** Every AsyncStorage key of an account starts with this. */
export function getAccountPrefix(userId: string): string {
  return `account/${userId}/`;
}

/**
 * Creates a persisted store that holds the data of the signed-in account only. Call it at module
 * level: the stores that exist at sign-in are loaded before any screen renders.
 */
export function createAccountStore<Data extends object, Actions extends object>(
  definition: StoreDefinition<Data, Actions> & { name: string },
) {
  const { useStore, attachStorage } = createPersistedStore(definition);
  attachersByName.set(definition.name, attachStorage);
  return useStore;
}

/** Loads the data of `userId` into every account store. They are emptied when `signal` aborts. */
export async function attachAccountStores(userId: string, signal: AbortSignal) {
  const prefix = `${getAccountPrefix(userId)}store/`;
  await Promise.all([...attachersByName].map(([name, attach]) => attach(prefix + name, signal)));
}

export async function eraseAccountStorage(userId: string) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountPrefix(userId))));
}
