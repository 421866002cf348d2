import { addEventListener, getInitialURL } from 'expo-linking';
import type { LinkSource } from '../types/linkSource';

export const expoLinks: LinkSource = {
  subscribe: (listener) => {
    void getInitialURL().then((url) => url !== null && listener(url));
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
