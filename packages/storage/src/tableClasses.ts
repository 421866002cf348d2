import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { customTags, entries, skipDays } from './schema/diary';
import { erasures } from './schema/erasures';

/** The person's records: backed up, replaced by Restore and deleted by Erase. Parents precede children. */
export const DIARY_TABLES = {
  entries,
  skipDays,
  customTags,
} satisfies Record<string, SQLiteTable>;

/** This device's state: never in a backup file, and kept by Restore and Erase. */
export const DEVICE_TABLES = {
  erasures,
} satisfies Record<string, SQLiteTable>;
