import type { FileService, PickedFile } from '@quiltday/mobile/src/types/fileService';

const CACHE_NAME = 'quiltday.dev.files';

/** The browser reads an object URL after `click` returns, so it is revoked only after this delay. */
const REVOKE_DELAY_MS = 60_000;

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

function toPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readText: () => file.text(), release: () => undefined };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

function toCacheUrl(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

function findCachedResponse(fileName: string): Promise<Response | undefined> {
  return caches.match(toCacheUrl(fileName), { cacheName: CACHE_NAME });
}

/** Shares by downloading and picks with a file input. CacheStorage keeps cached files across a reload. */
export const devFiles: FileService = {
  pickFile,
  shareText: ({ baseName, type, text }) => {
    downloadBlob(`${baseName}.${type}`, new Blob([text]));
    return Promise.resolve();
  },
  shareFile: async ({ baseName, type, uri }) => {
    const response = await fetch(uri);
    downloadBlob(`${baseName}.${type}`, await response.blob());
  },
  writeCachedText: async (fileName, text) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(toCacheUrl(fileName), new Response(text));
  },
  hasCachedFile: async (fileName) => (await findCachedResponse(fileName)) !== undefined,
  readCachedText: async (fileName) => {
    const response = await findCachedResponse(fileName);
    return response ? response.text() : null;
  },
  clearCache: async () => {
    await caches.delete(CACHE_NAME);
  },
};
