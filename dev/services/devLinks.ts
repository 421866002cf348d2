import type { LinkSource } from '@quiltday/mobile/src/types/linkSource';

const listeners = new Set<(url: string) => void>();

export function openDevLink(url: string): void {
  for (const listener of listeners) listener(url);
}

export const devLinks: LinkSource = {
  subscribe: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
