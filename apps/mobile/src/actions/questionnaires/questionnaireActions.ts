import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import type { Answers, QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import { isDraftResumable, toResult, type QuestionnaireResult } from '@quiltday/core/questionnaires/result';
import { deleteDraft, getDraft, insertResult, saveDraft } from '@quiltday/storage/queries/questionnaires';
import type { ActionContext } from '../actionContext';

/** The answers of an interrupted form, or none once the draft has expired. */
export async function loadDraftAnswers(
  { store, clock }: ActionContext,
  type: QuestionnaireType,
): Promise<Answers> {
  const draft = await store.read((db) => getDraft(db, type));
  return draft && isDraftResumable(draft.updatedAt, clock.getTime()) ? draft.answers : {};
}

export function saveDraftAnswers(
  { store, clock }: ActionContext,
  type: QuestionnaireType,
  answers: Answers,
): Promise<void> {
  return store.write((db) => saveDraft(db, { type, answers, updatedAt: clock.getTime() }));
}

/** Rejects, and stores nothing, if an answer is missing or out of range. */
export async function submitQuestionnaire(
  { store, clock, createId }: ActionContext,
  type: QuestionnaireType,
  answers: Answers,
): Promise<QuestionnaireResult> {
  const takenAt = clock.getTime();
  const record = { id: createId(), type, answers, date: getDiaryDate(takenAt), takenAt };
  const result = toResult(record);
  await store.write(async (db) => {
    await insertResult(db, record);
    await deleteDraft(db, type);
  });
  return result;
}
