import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The inbox commands that have been processed. A redelivered command is recognised by its id. */
export const drainedCommands = sqliteTable(
  'drained_commands',
  {
    id: text('id').primaryKey(),
    drainedAt: integer('drained_at').notNull(),
  },
  (table) => [index('drained_commands_drained_at').on(table.drainedAt)],
);
