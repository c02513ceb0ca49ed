import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const TOKEN_KEY = 'session-token';

// Readable when iOS prewarms the app on a locked phone, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
