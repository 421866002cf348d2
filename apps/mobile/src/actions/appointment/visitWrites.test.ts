import { findVisit, getVisitDraft, listVisits } from '@quiltday/storage/queries/visits';
import { describe, expect, it } from 'vitest';
import { createTestReportContext, SUBSCRIPTION_END } from '../../../test/testReportContext';
import type { ActionContext } from '../actionContext';
import { deleteVisit, saveVisit, updateVisitDraft } from './visitWrites';

const FORM = { questions: ['Could I try hydrotherapy?'], changes: 'Dose raised to 25 mg.' };

function readVisits({ store }: ActionContext, limit = 10) {
  return store.read((db) => listVisits(db, limit));
}

describe('the visit draft', () => {
  it('keeps one field when the other is updated', async () => {
    const context = await createTestReportContext();
    await Promise.all([
      updateVisitDraft(context, { questions: FORM.questions }),
      updateVisitDraft(context, { changes: FORM.changes }),
    ]);
    expect(await context.store.read(getVisitDraft)).toEqual(FORM);
  });

  it('leaves the questions unset when only notes are typed', async () => {
    const context = await createTestReportContext();
    await updateVisitDraft(context, { changes: FORM.changes });
    expect((await context.store.read(getVisitDraft)).questions).toBeNull();
  });

  it('remembers that every question was removed', async () => {
    const context = await createTestReportContext();
    await updateVisitDraft(context, { questions: [] });
    expect((await context.store.read(getVisitDraft)).questions).toEqual([]);
  });

  it('can return to the drafted questions', async () => {
    const context = await createTestReportContext();
    await updateVisitDraft(context, FORM);
    await updateVisitDraft(context, { questions: null });
    expect(await context.store.read(getVisitDraft)).toEqual({ questions: null, changes: FORM.changes });
  });

  it('keeps text that is too long for a visit', async () => {
    const context = await createTestReportContext();
    const questions = ['a'.repeat(201)];
    await updateVisitDraft(context, { questions });
    expect((await context.store.read(getVisitDraft)).questions).toEqual(questions);
  });
});

describe('saving a visit', () => {
  it('stores trimmed text, without blank questions, on the diary date', async () => {
    const context = await createTestReportContext();
    context.setTime('2027-01-08T01:30');
    await saveVisit(context, { questions: [' Why? ', ' '], changes: ' Referred. ' });
    expect(await readVisits(context)).toMatchObject([
      { date: '2027-01-07', questions: ['Why?'], changes: 'Referred.' },
    ]);
  });

  it('clears the draft', async () => {
    const context = await createTestReportContext();
    await updateVisitDraft(context, FORM);
    await saveVisit(context, FORM);
    expect(await context.store.read(getVisitDraft)).toEqual({ questions: null, changes: '' });
  });

  it('keeps the draft and stores nothing when the write fails', async () => {
    const context = await createTestReportContext();
    await updateVisitDraft(context, FORM);
    context.failStatements((sql) => sql.startsWith('delete from "visit_drafts"'));
    await expect(saveVisit(context, FORM)).rejects.toThrow('disk is full');
    expect(await context.store.read(getVisitDraft)).toEqual(FORM);
    expect(await readVisits(context)).toEqual([]);
  });

  it('is refused for an empty form', async () => {
    const context = await createTestReportContext();
    expect(await saveVisit(context, { questions: [''], changes: ' ' })).toEqual({ kind: 'empty' });
  });

  it('is locked after the subscription ends', async () => {
    const context = await createTestReportContext();
    context.setTime(SUBSCRIPTION_END);
    expect(await saveVisit(context, FORM)).toEqual({ kind: 'locked' });
  });
});

describe('past visits', () => {
  async function createContextWithVisits() {
    const context = await createTestReportContext();
    for (const date of ['2026-11-20', '2027-01-07', '2026-09-01']) {
      context.setTime(`${date}T12:00`);
      await saveVisit({ ...context, createId: () => `visit-${date}` }, FORM);
    }
    return context;
  }

  it('are listed newest first, up to the limit', async () => {
    const context = await createContextWithVisits();
    expect(await readVisits(context, 2)).toMatchObject([{ date: '2027-01-07' }, { date: '2026-11-20' }]);
  });

  it('are deleted one at a time', async () => {
    const context = await createContextWithVisits();
    await deleteVisit(context, 'visit-2026-11-20');
    expect(await context.store.read((db) => findVisit(db, 'visit-2026-11-20'))).toBeNull();
    expect(await context.store.read((db) => findVisit(db, 'visit-2027-01-07'))).toMatchObject(FORM);
  });
});
