import { SLOTS } from '@quiltday/core/calendar/diaryTime';
import { ENTRY_SOURCES, type Entry } from '@quiltday/core/diary/entry';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').notNull(),
    date: text('date').notNull(),
    slot: text('slot', { enum: SLOTS }).notNull(),
    pain: integer('pain'),
    fatigue: integer('fatigue'),
    fog: integer('fog'),
    sleepQuality: integer('sleep_quality'),
    sleepHours: real('sleep_hours'),
    regions: text('regions', { mode: 'json' }).$type<Entry['regions']>().notNull(),
    tags: text('tags', { mode: 'json' }).$type<Entry['tags']>().notNull(),
    note: text('note'),
    badDay: integer('bad_day', { mode: 'boolean' }).notNull(),
    filled: text('filled', { mode: 'json' }).$type<Entry['filled']>().notNull(),
    editedAt: text('edited_at', { mode: 'json' }).$type<Entry['editedAt']>().notNull(),
    source: text('source', { enum: ENTRY_SOURCES }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.slot] })],
);

export const skipDays = sqliteTable('skip_days', {
  date: text('date').primaryKey(),
  reason: text('reason', { enum: ['tooUnwell'] }).notNull(),
});

/** The custom tags that Entry detail offers. Removing one leaves tagged entries unchanged. */
export const customTags = sqliteTable('custom_tags', {
  name: text('name').primaryKey(),
});
