import type { z } from 'zod';
import { briefsRowSchema } from '../schema/briefs';
import { customTagsRowSchema, entriesRowSchema, skipDaysRowSchema } from '../schema/diary';
import { goalsRowSchema } from '../schema/goals';
import {
  earlyStepCountsRowSchema,
  experimentsRowSchema,
  flareHelpedTagsRowSchema,
  flareMarksRowSchema,
  insightNoticesRowSchema,
} from '../schema/insights';
import { measurementsRowSchema, measurementTypesRowSchema } from '../schema/measurements';
import { coursesRowSchema, doseLogsRowSchema, medicationsRowSchema } from '../schema/medications';
import { pressureDaysRowSchema } from '../schema/pressure';
import { questionnaireDraftsRowSchema, questionnaireResultsRowSchema } from '../schema/questionnaires';
import { bodySignalsRowSchema } from '../schema/signals';
import { visitDraftsRowSchema, visitsRowSchema } from '../schema/visits';
import type { DiaryRow, DiaryTableName } from '../tableClasses';

interface TableFormat<Row> {
  rowSchema: z.ZodType<Row>;
  /** The user-facing name of one row. */
  rowLabel: string;
}

export type DiaryTableRows = { [Name in DiaryTableName]: DiaryRow<Name>[] };

export const TABLE_FORMATS: { [Name in DiaryTableName]: TableFormat<DiaryRow<Name>> } = {
  entries: { rowSchema: entriesRowSchema, rowLabel: 'diary entry' },
  skipDays: { rowSchema: skipDaysRowSchema, rowLabel: 'too-unwell day' },
  customTags: { rowSchema: customTagsRowSchema, rowLabel: 'tag' },
  questionnaireResults: { rowSchema: questionnaireResultsRowSchema, rowLabel: 'questionnaire result' },
  questionnaireDrafts: { rowSchema: questionnaireDraftsRowSchema, rowLabel: 'unfinished questionnaire' },
  medications: { rowSchema: medicationsRowSchema, rowLabel: 'medication' },
  courses: { rowSchema: coursesRowSchema, rowLabel: 'medication schedule' },
  doseLogs: { rowSchema: doseLogsRowSchema, rowLabel: 'dose' },
  goals: { rowSchema: goalsRowSchema, rowLabel: 'goal' },
  measurementTypes: { rowSchema: measurementTypesRowSchema, rowLabel: 'measurement type' },
  measurements: { rowSchema: measurementsRowSchema, rowLabel: 'measurement' },
  bodySignals: { rowSchema: bodySignalsRowSchema, rowLabel: 'body signal record' },
  pressureDays: { rowSchema: pressureDaysRowSchema, rowLabel: 'pressure record' },
  flareMarks: { rowSchema: flareMarksRowSchema, rowLabel: 'flare date' },
  flareHelpedTags: { rowSchema: flareHelpedTagsRowSchema, rowLabel: '“what helped” tag' },
  experiments: { rowSchema: experimentsRowSchema, rowLabel: 'experiment' },
  insightNotices: { rowSchema: insightNoticesRowSchema, rowLabel: 'notification record' },
  earlyStepCounts: { rowSchema: earlyStepCountsRowSchema, rowLabel: 'pacing record' },
  visits: { rowSchema: visitsRowSchema, rowLabel: 'visit' },
  visitDrafts: { rowSchema: visitDraftsRowSchema, rowLabel: 'unfinished visit' },
  briefs: { rowSchema: briefsRowSchema, rowLabel: 'visit brief' },
};

/** "medication 3" for `rowIndex` 2. */
export function describeRow(tableName: DiaryTableName, rowIndex: number): string {
  return `${TABLE_FORMATS[tableName].rowLabel} ${rowIndex + 1}`;
}
