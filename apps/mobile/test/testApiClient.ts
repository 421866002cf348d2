import { randomUUID } from 'node:crypto';
import { createApiClient } from '../src/services/apiClient';
import type { TokenStore } from '../src/types/tokenStore';

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
  };
}

export function createTestApiClient(baseUrl: string, tokenStore = createMemoryTokenStore()) {
  return createApiClient({ baseUrl, tokenStore, createId: randomUUID });
}
