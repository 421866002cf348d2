import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileService, SharedFileType } from '../types/fileService';

const APP_DIRECTORY_NAME = 'Quiltday';

/** expo-document-picker and expo-print each write to their own directory in the cache. */
const CACHE_DIRECTORY_NAMES = [APP_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

function getCachedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Writes to a temporary file first, so that a failed write leaves the previous content intact. */
async function writeCachedText(fileName: string, text: string): Promise<void> {
  const temporaryFile = getCachedFile(`${fileName}.tmp`);
  temporaryFile.write(text);
  await temporaryFile.move(getCachedFile(fileName), { overwrite: true });
}

function deleteIfExists(item: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (item.exists) item.delete();
    resolve();
  });
}

// A shared file stays in the cache, because on Android the receiving app reads it after the sheet closes.
export const expoFiles: FileService = {
  pickFile: async () => {
    // Providers report inconsistent MIME types for CSV and JSON, so the picker does not filter by type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      release: () => file.delete(),
    };
  },
  shareText: async ({ baseName, type, text }) => {
    const fileName = `${baseName}.${type}`;
    await writeCachedText(fileName, text);
    await shareAsync(getCachedFile(fileName).uri, SHARING_OPTIONS[type]);
  },
  shareFile: async ({ baseName, type, uri }) => {
    const namedFile = getCachedFile(`${baseName}.${type}`);
    await new File(uri).copy(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, SHARING_OPTIONS[type]);
  },
  writeCachedText,
  hasCachedFile: (fileName) => Promise.resolve(getCachedFile(fileName).exists),
  readCachedText: async (fileName) => {
    const file = getCachedFile(fileName);
    return file.exists ? file.text() : null;
  },
  clearCache: async () => {
    for (const name of CACHE_DIRECTORY_NAMES) await deleteIfExists(new Directory(Paths.cache, name));
  },
};
