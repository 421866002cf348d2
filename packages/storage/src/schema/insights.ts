import { daySchema } from '@quiltday/core/calendar/day';
import { RATING_FIELDS } from '@quiltday/core/diary/ratings';
import { experimentPlanSchema } from '@quiltday/core/insights/experiments/experiment';
import { FLARE_MARK_KINDS } from '@quiltday/core/insights/flares/flare';
import { helpedTagSchema } from '@quiltday/core/insights/flares/helped';
import { NOTICE_KINDS } from '@quiltday/core/insights/notices';
import { SIGNAL_VALUE_SCHEMAS } from '@quiltday/core/signals/bodySignal';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

export const flareMarks = sqliteTable(
  'flare_marks',
  {
    date: text('date').notNull(),
    kind: text('kind', { enum: FLARE_MARK_KINDS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.kind] })],
);

export const flareMarksRowSchema = z.strictObject({ date: daySchema, kind: z.enum(FLARE_MARK_KINDS) });

export const flareHelpedTags = sqliteTable(
  'flare_helped_tags',
  {
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    tag: text('tag').notNull(),
  },
  (table) => [primaryKey({ columns: [table.startDate, table.endDate, table.tag] })],
);

export const flareHelpedTagsRowSchema = z.strictObject({
  startDate: daySchema,
  endDate: daySchema,
  tag: helpedTagSchema,
});

export const experiments = sqliteTable('experiments', {
  id: text('id').primaryKey(),
  tag: text('tag').notNull(),
  metric: text('metric', { enum: RATING_FIELDS }).notNull(),
  startDate: text('start_date').notNull(),
  abandonedOn: text('abandoned_on'),
});

export const experimentsRowSchema = z.strictObject({
  ...experimentPlanSchema.shape,
  id: z.string().min(1),
  startDate: daySchema,
  abandonedOn: daySchema.nullable(),
});

/** The latest notice of each kind, scheduled or sent. It enforces the limit of one a day. */
export const insightNotices = sqliteTable('insight_notices', {
  kind: text('kind', { enum: NOTICE_KINDS }).primaryKey(),
  date: text('date').notNull(),
  deliverAt: integer('deliver_at').notNull(),
});

export const insightNoticesRowSchema = z.strictObject({
  kind: z.enum(NOTICE_KINDS),
  date: daySchema,
  deliverAt: z.int(),
});

/** The steps taken between midnight and the pacing deadline. Only the latest date is kept. */
export const earlyStepCounts = sqliteTable('early_step_counts', {
  date: text('date').primaryKey(),
  steps: integer('steps').notNull(),
});

export const earlyStepCountsRowSchema = z.strictObject({
  date: daySchema,
  steps: SIGNAL_VALUE_SCHEMAS.steps,
});
