import type { Day } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { buildDiaryRecords } from '@quiltday/core/transfer/buildDiaryRecords';
import { getDateSpan } from '@quiltday/core/transfer/dateSpan';
import { listRecordDates, removeRecordsAfter, type DiaryRecords } from '@quiltday/core/transfer/diaryRecords';
import type { ImportFile } from '@quiltday/core/transfer/importFile';
import { planImport, type ImportPlan } from '@quiltday/core/transfer/importPlan';
import {
  buildImportPreview,
  describeImportResult,
  type ImportPreview,
} from '@quiltday/core/transfer/importPreview';
import type { ProgressListener } from '@quiltday/core/transfer/progress';
import type { TrackerChoices } from '@quiltday/core/transfer/trackerChoices';
import { listDiaryRecords, saveDiaryRecords } from '@quiltday/storage/queries/diaryRecords';
import { insertCustomTags } from '@quiltday/storage/queries/entryDetail';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

async function loadImportPlan(
  { clock }: ActionContext,
  db: Database,
  file: ImportFile,
  choices: TrackerChoices,
): Promise<{ records: DiaryRecords; plan: ImportPlan; today: Day }> {
  const now = clock.getTime();
  const today = toWallClock(now).date;
  const records = removeRecordsAfter(buildDiaryRecords(file, choices, now), today);
  const range = getDateSpan(listRecordDates(records)) ?? { start: today, end: today };
  return { records, plan: planImport(await listDiaryRecords(db, range), records), today };
}

/** Writes nothing. Call it again whenever `choices` changes. */
export async function previewImport(
  context: ActionContext,
  file: ImportFile,
  choices: TrackerChoices,
): Promise<ImportPreview> {
  const { records, plan, today } = await context.store.read((db) =>
    loadImportPlan(context, db, file, choices),
  );
  return buildImportPreview({ file, choices, records, plan, today });
}

/** Plans again and writes in one transaction, so a value logged since the preview also wins. */
export function importDiary(
  context: ActionContext,
  file: ImportFile,
  choices: TrackerChoices,
  onProgress?: ProgressListener,
): Promise<{ message: string }> {
  return context.store.write(async (db) => {
    const { plan } = await loadImportPlan(context, db, file, choices);
    await saveDiaryRecords(db, plan.changes, context.createId, onProgress);
    await insertCustomTags(db, plan.addedTags);
    return { message: describeImportResult(plan) };
  });
}
