import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row: the time of the last Erase. Inbox commands older than it are dropped. */
export const erasures = sqliteTable('erasures', {
  erasedAt: integer('erased_at').primaryKey(),
});
