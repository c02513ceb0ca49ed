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
  // If the app is killed midway, the new token must not be paired with an earlier user's ID.
  await AsyncStorage.removeItem(USER_ID_KEY);
  await tokenStore.setToken(session.token);
  await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  useSessionStore.setState({ session, hasExpired: false });
}

/** Signs out and keeps the token, which the signed-out screens revoke on the server. */
export async function leaveSession(tokenStore: TokenStore) {
  await AsyncStorage.removeItem(USER_ID_KEY).catch(() => tokenStore.deleteToken());
  useSessionStore.setState({ session: null, hasExpired: false });
}

/** Signs out and deletes a token that the server has already revoked. */
export async function clearSession(tokenStore: TokenStore, { hasExpired = false } = {}) {
  useSessionStore.setState({ session: null, hasExpired });
  // Either removal is enough for the next launch to start signed out.
  await Promise.allSettled([AsyncStorage.removeItem(USER_ID_KEY), tokenStore.deleteToken()]);
}
