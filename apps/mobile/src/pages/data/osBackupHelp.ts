import { Platform } from 'react-native';

/** No API reads or deletes the OS backup, so the person is told where to do both. */
export const OS_BACKUP_HELP = Platform.select({
  android: {
    howToCheck: 'To check, open your phone’s Settings and search for Backup.',
    howToDelete: 'To delete an older backup, open Google Drive, then Storage and Backups.',
  },
  default: {
    howToCheck: 'To check, open your phone’s Settings, tap your name, then iCloud and iCloud Backup.',
    howToDelete:
      'To delete an older backup, open your phone’s Settings, tap your name, then iCloud, iCloud Backup and this phone, and turn off Quiltday.',
  },
});
