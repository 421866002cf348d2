import { getRangeBefore } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import type { ActionContext } from '@quiltday/mobile/src/actions/actionContext';
import { deleteDiaryRows } from '@quiltday/storage/queries/erase';
import { insertSampleDiary } from './diary';
import { insertSampleMeasurements } from './measurements';
import { insertSampleMedications } from './medications';
import { insertSampleQuestionnaires } from './questionnaires';
import { insertSampleVisits } from './visits';

const SAMPLE_INSERTERS = [
  insertSampleDiary,
  insertSampleMedications,
  insertSampleQuestionnaires,
  insertSampleMeasurements,
  insertSampleVisits,
];

/** Replaces the diary with `dayCount` generated days that end yesterday, and skips onboarding. */
export async function loadSample(
  { store, settings, clock, createId }: ActionContext,
  dayCount: number,
): Promise<void> {
  const range = getRangeBefore(getDiaryDate(clock.getTime()), dayCount);
  await store.write(async (db) => {
    await deleteDiaryRows(db);
    for (const insertSample of SAMPLE_INSERTERS) await insertSample(db, range, createId);
  });
  await settings.update({ noticeAccepted: true, onboardingComplete: true });
}
