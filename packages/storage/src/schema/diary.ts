import { daySchema } from '@quiltday/core/calendar/day';
import { SLOTS } from '@quiltday/core/calendar/diaryTime';
import { ENTRY_SOURCES, type Entry } from '@quiltday/core/diary/entry';
import { MAX_RATING, MAX_SLEEP_HOURS, RATING_FIELDS, SYMPTOMS } from '@quiltday/core/diary/ratings';
import { REGIONS } from '@quiltday/core/diary/regions';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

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

const ratingSchema = z.int().min(0).max(MAX_RATING).nullable();

export const entriesRowSchema = z.strictObject({
  id: z.string().min(1),
  date: daySchema,
  slot: z.enum(SLOTS),
  pain: ratingSchema,
  fatigue: ratingSchema,
  fog: ratingSchema,
  sleepQuality: ratingSchema,
  sleepHours: z.number().min(0).max(MAX_SLEEP_HOURS).nullable(),
  regions: z.array(z.enum(REGIONS)),
  tags: z.array(z.string().min(1)),
  note: z.string().nullable(),
  badDay: z.boolean(),
  filled: z.array(z.enum(SYMPTOMS)),
  editedAt: z.partialRecord(z.enum([...RATING_FIELDS, 'badDay']), z.int()),
  source: z.enum(ENTRY_SOURCES),
  createdAt: z.int(),
});

export const skipDays = sqliteTable('skip_days', {
  date: text('date').primaryKey(),
  reason: text('reason', { enum: ['tooUnwell'] }).notNull(),
});

export const skipDaysRowSchema = z.strictObject({ date: daySchema, reason: z.literal('tooUnwell') });

/** The custom tags that Entry detail offers. Removing one leaves tagged entries unchanged. */
export const customTags = sqliteTable('custom_tags', {
  name: text('name').primaryKey(),
});

export const customTagsRowSchema = z.strictObject({ name: z.string().min(1) });
