import { areLogTimesOrdered } from '@quiltday/core/calendar/diaryTime';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { preferencesSchema } from '@quiltday/core/settings/settings';
import { catchRefusal, RefusalError, type Refusal } from '@quiltday/core/transfer/refusal';
import { z } from 'zod';
import { DIARY_TABLE_NAMES, type DiaryTableName } from '../tableClasses';
import { findConstraintViolation } from './constraints';
import { describeRow, TABLE_FORMATS, type DiaryTableRows } from './tableFormats';

const BACKUP_FORMAT = 'quiltday-backup';

/** Increment on any change to a diary table, and convert older files in `readBackup`. See docs/data.md. */
const BACKUP_VERSION = 1;

export interface Backup {
  createdAt: Instant;
  preferences: z.infer<typeof preferencesSchema>;
  tables: DiaryTableRows;
}

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });
const contentSchema = z.object({
  createdAt: z.iso.datetime(),
  // Unknown keys are stripped, so a file cannot set the subscription, the lock or the analytics choice.
  preferences: preferencesSchema.refine(areLogTimesOrdered, { path: ['eveningTime'] }),
  tables: z.partialRecord(z.enum(DIARY_TABLE_NAMES), z.array(z.unknown())),
});

export function serializeBackup({ createdAt, preferences, tables }: Backup): string {
  return JSON.stringify({
    // `format` comes first, so that a truncated file can still be identified.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(createdAt).toISOString(),
    preferences: preferencesSchema.parse(preferences),
    tables,
  });
}

function createDamageError(cause: string): RefusalError {
  return new RefusalError(`This backup is damaged: ${cause}. Try another copy of it.`);
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, subject: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldName = result.error.issues[0]?.path.filter((segment) => typeof segment === 'string').pop();
  const fieldLabel = fieldName?.replace(/[A-Z]/g, ' $&').toLowerCase();
  throw createDamageError(fieldLabel ? `${subject} has no valid “${fieldLabel}”` : `${subject} is not valid`);
}

function parseRows(name: DiaryTableName, rows: unknown[] | undefined): unknown[] {
  const { rowSchema, rowLabel } = TABLE_FORMATS[name];
  if (!rows) throw createDamageError(`its ${rowLabel} list is missing`);
  return rows.map((row, rowIndex) => parseValue<unknown>(rowSchema, row, describeRow(name, rowIndex)));
}

/** Null for text that is not JSON and does not start like a backup. */
function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    if (!text.slice(0, 100).includes(BACKUP_FORMAT)) return null;
    throw new RefusalError(
      'This backup is incomplete. It may have been cut short while it was saved or sent. Try another copy of it.',
    );
  }
}

function readBackup(text: string): Backup {
  if (text.trim() === '') throw new RefusalError('This file is empty.');
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) {
    throw new RefusalError(
      'This is not a Quiltday backup. For a spreadsheet or a file from another app, choose Import instead.',
    );
  }
  if (parseValue(versionSchema, json, 'it').version > BACKUP_VERSION) {
    throw new RefusalError(
      'This backup was made by a newer version of Quiltday. Update the app and try again.',
    );
  }

  const content = parseValue(contentSchema, json, 'it');
  const tables = Object.fromEntries(
    DIARY_TABLE_NAMES.map((name) => [name, parseRows(name, content.tables[name])]),
  ) as DiaryTableRows;
  const violation = findConstraintViolation(tables);
  if (violation !== null) throw createDamageError(violation);
  return { createdAt: Date.parse(content.createdAt), preferences: content.preferences, tables };
}

/** Validates the whole file: its version, every row, and the keys between rows. */
export function parseBackup(text: string): { kind: 'backup'; backup: Backup } | Refusal {
  return catchRefusal(() => ({ kind: 'backup' as const, backup: readBackup(text) }));
}
