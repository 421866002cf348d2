import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { briefs, briefUsage } from './schema/briefs';
import { customTags, entries, skipDays } from './schema/diary';
import { drainedCommands } from './schema/drainedCommands';
import { erasures } from './schema/erasures';
import { goals } from './schema/goals';
import { earlyStepCounts, experiments, flareHelpedTags, flareMarks, insightNotices } from './schema/insights';
import { measurements, measurementTypes } from './schema/measurements';
import { courses, doseLogs, medications } from './schema/medications';
import { pressureDays } from './schema/pressure';
import { questionnaireDrafts, questionnaireResults } from './schema/questionnaires';
import { bodySignals } from './schema/signals';
import { visitDrafts, visits } from './schema/visits';

/** The person's records: backed up, replaced by Restore and deleted by Erase. Parents precede children. */
export const DIARY_TABLES = {
  entries,
  skipDays,
  customTags,
  questionnaireResults,
  questionnaireDrafts,
  medications,
  courses,
  doseLogs,
  goals,
  measurementTypes,
  measurements,
  bodySignals,
  pressureDays,
  flareMarks,
  flareHelpedTags,
  experiments,
  insightNotices,
  earlyStepCounts,
  visits,
  visitDrafts,
  briefs,
} satisfies Record<string, SQLiteTable>;

/** This device's state: never in a backup file, and kept by Restore and Erase. */
export const DEVICE_TABLES = {
  erasures,
  briefUsage,
  drainedCommands,
} satisfies Record<string, SQLiteTable>;

export type DiaryTableName = keyof typeof DIARY_TABLES;

export type DiaryRow<Name extends DiaryTableName> = (typeof DIARY_TABLES)[Name]['$inferSelect'];

export const DIARY_TABLE_NAMES = Object.keys(DIARY_TABLES) as DiaryTableName[];
