import { formatNumber } from '../text/formatNumber';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Android's Auto Backup skips an app whose data exceeds this quota. */
const ANDROID_QUOTA_BYTES = 25 * BYTES_PER_MEGABYTE;
const ANDROID_WARNING_BYTES = 20 * BYTES_PER_MEGABYTE;

export type BackupPlatform = 'ios' | 'android';

export interface OsBackupStatus {
  kind: 'included' | 'nearQuota' | 'overQuota';
  message: string;
}

function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatNumber(byteCount / BYTES_PER_KILOBYTE, 0)} KB`
    : `${formatNumber(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

/** No API reports whether the OS backup is on, so the status depends on the database's size alone. */
export function getOsBackupStatus(sizeBytes: number, platform: BackupPlatform): OsBackupStatus {
  const size = formatByteCount(sizeBytes);
  const quota = formatByteCount(ANDROID_QUOTA_BYTES);
  const included = `Your diary (${size}) is included in your phone’s own backup, if that is turned on.`;

  if (platform === 'ios' || sizeBytes <= ANDROID_WARNING_BYTES)
    return { kind: 'included', message: included };
  if (sizeBytes <= ANDROID_QUOTA_BYTES) {
    return {
      kind: 'nearQuota',
      message: `${included} Android stops at ${quota}, so save a backup file too.`,
    };
  }
  return {
    kind: 'overQuota',
    message: `Your diary (${size}) is over the ${quota} that Android backs up. Save a backup file to keep it safe.`,
  };
}
