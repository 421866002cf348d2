import type { FileService, PickedFile, SharedFileType } from '../src/types/fileService';

/** An in-memory FileService. `pickFile` is cancelled until `setPickedFile` is called. */
export function createTestFiles() {
  const sharedFiles: { baseName: string; type: SharedFileType; text?: string; uri?: string }[] = [];
  const cachedTexts = new Map<string, string>();
  let pickedFile: PickedFile | null = null;

  const files: FileService = {
    pickFile: async () => pickedFile,
    shareText: async (file) => void sharedFiles.push(file),
    shareFile: async (file) => void sharedFiles.push(file),
    writeCachedText: async (fileName, text) => void cachedTexts.set(fileName, text),
    hasCachedFile: async (fileName) => cachedTexts.has(fileName),
    readCachedText: async (fileName) => cachedTexts.get(fileName) ?? null,
    clearCache: async () => cachedTexts.clear(),
  };

  return {
    ...files,
    sharedFiles,
    setPickedFile: (file: PickedFile) => {
      pickedFile = file;
    },
  };
}
