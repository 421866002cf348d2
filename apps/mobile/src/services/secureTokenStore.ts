import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types/tokenStore';

const TOKEN_KEY = 'quiltday.installToken';

// Background tasks run while the device is locked, and a restored backup must not copy the token.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
};
