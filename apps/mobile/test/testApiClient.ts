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
  const apiClient = createApiClient({ baseUrl, tokenStore, createId: randomUUID });
  // In Node, axios would otherwise send loopback requests to a proxy named in the environment.
  apiClient.defaults.proxy = false;
  return apiClient;
}
