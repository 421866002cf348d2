import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import {
  normalizeQuestions,
  visitDraftSchema,
  visitFormSchema,
  type Visit,
  type VisitDraft,
  type VisitForm,
} from '@quiltday/core/report/visit';
import { canUseFeature, getTier } from '@quiltday/core/subscription/gate';
import {
  deleteVisitDraft,
  deleteVisitRow,
  getVisitDraft,
  insertVisits,
  setVisitDraft,
} from '@quiltday/storage/queries/visits';
import type { ActionContext } from '../actionContext';

type SaveVisitResult = { kind: 'saved'; visit: Visit } | { kind: 'empty' } | { kind: 'locked' };

/** Stores the fields in `patch`. `questions: null` returns to the drafted questions. */
export function updateVisitDraft({ store }: ActionContext, patch: Partial<VisitDraft>): Promise<void> {
  return store.write(async (db) => {
    await setVisitDraft(db, visitDraftSchema.parse({ ...(await getVisitDraft(db)), ...patch }));
  });
}

/** Saves `form` as today's Visit and deletes the draft, in one transaction. */
export async function saveVisit(context: ActionContext, form: VisitForm): Promise<SaveVisitResult> {
  const now = context.clock.getTime();
  if (!canUseFeature(getTier(context.settings.get().subscription, now), 'appointment'))
    return { kind: 'locked' };

  const { questions, changes } = visitFormSchema.parse({
    questions: normalizeQuestions(form.questions),
    changes: form.changes.trim(),
  });
  if (questions.length === 0 && changes === '') return { kind: 'empty' };

  const visit = { id: context.createId(), date: getDiaryDate(now), questions, changes, createdAt: now };
  await context.store.write(async (db) => {
    await insertVisits(db, [visit]);
    await deleteVisitDraft(db);
  });
  return { kind: 'saved', visit };
}

export function deleteVisit({ store }: ActionContext, visitId: string): Promise<void> {
  return store.write((db) => deleteVisitRow(db, visitId));
}
