import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { TokenStore } from '../adapters/tokenStore/types';
import type { Session } from '../domain/api.gen';

// The iOS keychain survives an uninstall and this key does not, so a reinstall starts signed out.
const USER_ID_KEY = 'session/userId';

type SessionState = {
  session: Session | null;
  /** True after the server refused the token, until the next sign-in. */
  hasExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export async function loadSession(tokenStore: TokenStore) {
  // A secure store that cannot be read, as after a device restore, leads to sign-in.
  const [token, userId] = await Promise.all([
    tokenStore.getToken(),
    AsyncStorage.getItem(USER_ID_KEY),
  ]).catch(() => []);
  useSessionStore.setState({
    session: token && userId ? { token, userId } : null,
    hasExpired: false,
  });
}

export async function saveSession(tokenStore: TokenStore, session: Session) {
  await tokenStore.setToken(session.token);
  await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  useSessionStore.setState({ session, hasExpired: false });
}

export async function clearSession(tokenStore: TokenStore, { hasExpired = false } = {}) {
  useSessionStore.setState({ session: null, hasExpired });
  // Either removal is enough for the next launch to start signed out.
  await Promise.allSettled([AsyncStorage.removeItem(USER_ID_KEY), tokenStore.deleteToken()]);
}
