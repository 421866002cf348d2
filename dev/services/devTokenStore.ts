import type { TokenStore } from '@quiltday/mobile/src/types/tokenStore';
import { createDevState } from './devState';

const installToken = createDevState<string | null>('installToken', null);

export const devTokenStore: TokenStore = {
  getToken: () => Promise.resolve(installToken.get()),
  setToken: (token) => {
    installToken.set(token);
    return Promise.resolve();
  },
};
