import { noop } from '@tanstack/react-query';

import type { Adapters } from '../adapters';
import { i18n } from '../i18n';
import { createApi } from './client';
import { ApiError } from './errors';

/** Ends the session of `token`, and with it its notifications. Returns false when it may remain. */
async function revokeToken(apiUrl: string, token: string): Promise<boolean> {
  const api = createApi({
    baseUrl: apiUrl,
    token,
    getLanguage: () => i18n.language,
    signal: new AbortController().signal,
    onUnauthorized: noop,
  });
  try {
    await api.POST('/auth/logout');
    return true;
  } catch (error) {
    return error instanceof ApiError && error.status === 401;
  }
}

/**
 * Revokes a token that has no session: one left by a sign-out, or by the iOS keychain after a
 * reinstall. Call it only while signed out. Returns false when that token may remain valid.
 */
export async function revokeOrphanedToken({ apiUrl, tokenStore }: Adapters): Promise<boolean> {
  const token = await tokenStore.getToken().catch(() => null);
  if (token === null) return true;
  const isRevoked = await revokeToken(apiUrl, token);
  // A sign-in may have replaced the token during the call.
  if (isRevoked && (await tokenStore.getToken()) === token) await tokenStore.deleteToken();
  return isRevoked;
}
