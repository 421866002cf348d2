export type SharedFileType = 'pdf' | 'csv' | 'json' | 'txt';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Check `sizeBytes` first. */
  readText: () => Promise<string>;
  /** Deletes the picker's cached copy. The original is not affected. */
  release: () => void;
}

/** The share functions resolve when the share sheet closes. Neither platform reports a cancellation. */
export interface FileService {
  /** Opens the system document picker. Null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `text` to the cache as `<baseName>.<type>` and opens the share sheet. */
  shareText: (file: { baseName: string; type: SharedFileType; text: string }) => Promise<void>;
  /** Copies the file at `uri` to the cache as `<baseName>.<type>` and opens the share sheet. */
  shareFile: (file: { baseName: string; type: SharedFileType; uri: string }) => Promise<void>;
  /** Cached files survive a restart and are excluded from the OS backup. The OS may evict them. */
  writeCachedText: (fileName: string, text: string) => Promise<void>;
  hasCachedFile: (fileName: string) => Promise<boolean>;
  /** Null when the file does not exist. */
  readCachedText: (fileName: string) => Promise<string | null>;
  /** Deletes every export, PDF, picked copy and file written by `writeCachedText`. */
  clearCache: () => Promise<void>;
}
