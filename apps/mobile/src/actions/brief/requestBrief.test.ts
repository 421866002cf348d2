import { describeBriefCredit, getCreditMonth } from '@quiltday/core/report/brief/briefCredit';
import { createCourse, createRecord } from '@quiltday/core/test/medications';
import { findBrief, getBriefCredit, listBriefs } from '@quiltday/storage/queries/briefs';
import { deleteDiaryRows, setLastEraseTime } from '@quiltday/storage/queries/erase';
import { saveMedication } from '@quiltday/storage/queries/medications';
import { describe, expect, it, vi } from 'vitest';
import { createTestReportContext, SUBSCRIPTION_END } from '../../../test/testReportContext';
import type { BriefService } from '../../types/briefService';
import { prepareBrief, requestBrief } from './requestBrief';
import { deleteBrief, shareBrief } from './savedBriefs';

const CONTENT = { summary: 'Pain averaged 5.', questions: ['What could help?'], changes: [] };

async function createBriefFixture() {
  const generateBrief = vi.fn<BriefService['generateBrief']>(async () => ({
    kind: 'generated',
    content: CONTENT,
  }));
  const context = { ...(await createTestReportContext()), brief: { generateBrief } };
  return {
    context,
    generateBrief,
    sendRequest: async () => requestBrief(context, await context.prepareRecords()),
    readCredit: () => context.store.read((db) => getBriefCredit(db, getCreditMonth(context.clock.getTime()))),
    readBriefs: () => context.store.read((db) => listBriefs(db, 10)),
  };
}

describe('preparing a brief', () => {
  it('sends nothing', async () => {
    const { context, generateBrief } = await createBriefFixture();
    await prepareBrief(context);
    expect(generateBrief).not.toHaveBeenCalled();
  });

  it('collects today and the 29 days before', async () => {
    const { context } = await createBriefFixture();
    await context.saveEdits('2026-12-08', { kind: 'pain', value: 3, slot: 'evening' });
    await context.saveEdits('2026-12-09', { kind: 'pain', value: 4, slot: 'evening' });
    expect((await context.prepareRecords()).days.map((day) => day.date)).toEqual([
      '2026-12-09',
      '2027-01-07',
    ]);
  });

  it('fails when those days have no rating', async () => {
    const { context } = await createBriefFixture();
    context.setTime('2027-02-06T12:00');
    expect(await prepareBrief(context)).toEqual({ kind: 'failed', reason: 'noEntries' });
  });

  it('fails after the subscription ends', async () => {
    const { context } = await createBriefFixture();
    context.setTime(SUBSCRIPTION_END);
    expect(await prepareBrief(context)).toEqual({ kind: 'failed', reason: 'notSubscribed' });
  });
});

describe('requesting a brief', () => {
  it('sends no name, note, tag or stop reason', async () => {
    const { context, generateBrief, sendRequest } = await createBriefFixture();
    await context.settings.update({ reportName: 'private name' });
    await context.saveEdits(
      '2027-01-07',
      { kind: 'note', value: 'private note', slot: 'evening' },
      { kind: 'tags', value: ['period', 'private tag'], slot: 'evening' },
    );
    const courses = [createCourse({ endDate: '2027-01-05', stopReason: 'private reason' })];
    await context.store.write((db) => saveMedication(db, createRecord({ courses })));
    await sendRequest();
    const sentJson = JSON.stringify(generateBrief.mock.calls);
    expect(sentJson).toContain('"Stopped"');
    expect(sentJson).not.toMatch(/private|period/);
  });

  it('saves the brief and uses the credit', async () => {
    const { sendRequest, readBriefs, readCredit } = await createBriefFixture();
    await sendRequest();
    expect(await readBriefs()).toMatchObject([
      { startDate: '2026-12-09', endDate: '2027-01-07', ...CONTENT },
    ]);
    expect(await readCredit()).toEqual({ remainingCount: 0, renewalDate: '2027-02-01' });
  });

  it.each(['briefs', 'brief_usage'])(
    'stores neither brief nor usage when writing %s fails',
    async (tableName) => {
      const { context, sendRequest, readBriefs, readCredit } = await createBriefFixture();
      context.failStatements((sql) => sql.startsWith(`insert into "${tableName}"`));
      await expect(sendRequest()).rejects.toThrow('disk is full');
      expect(await readBriefs()).toEqual([]);
      expect(describeBriefCredit(await readCredit())).toBe('1 brief remaining this month.');
    },
  );

  it('sends one request for two concurrent calls', async () => {
    const { context, generateBrief } = await createBriefFixture();
    const records = await context.prepareRecords();
    const results = await Promise.all([
      requestBrief(context, records),
      requestBrief({ ...context }, records),
    ]);
    expect(generateBrief).toHaveBeenCalledOnce();
    expect(results).toMatchObject([{ kind: 'saved' }, { kind: 'saved' }]);
  });

  it('sends no second request in the same month', async () => {
    const { context, generateBrief } = await createBriefFixture();
    const records = await context.prepareRecords();
    await requestBrief(context, records);
    expect(await requestBrief(context, records)).toEqual({ kind: 'failed', reason: 'noCredit' });
    expect(generateBrief).toHaveBeenCalledOnce();
  });

  it('can be retried after a failure', async () => {
    const { generateBrief, sendRequest } = await createBriefFixture();
    generateBrief.mockResolvedValueOnce({ kind: 'failed', reason: 'timeout' });
    await sendRequest();
    expect((await sendRequest()).kind).toBe('saved');
  });

  it.each([
    ['none', 'notSubscribed'],
    ['unreachable', 'unreachable'],
  ] as const)('reports the proof result "%s" as %s and sends nothing', async (kind, reason) => {
    const { context, generateBrief, sendRequest } = await createBriefFixture();
    context.billing.getProof = async () => ({ kind });
    expect(await sendRequest()).toEqual({ kind: 'failed', reason });
    expect(generateBrief).not.toHaveBeenCalled();
  });

  it('discards a brief that arrives after Erase', async () => {
    const { context, generateBrief, sendRequest, readBriefs } = await createBriefFixture();
    generateBrief.mockImplementation(async () => {
      await context.store.write((db) => setLastEraseTime(db, context.clock.getTime()));
      return { kind: 'generated', content: CONTENT };
    });
    expect(await sendRequest()).toEqual({ kind: 'failed', reason: 'diaryErased' });
    expect(await readBriefs()).toEqual([]);
  });
});

describe('the credit used in January', () => {
  it.each([
    ['2027-01-31T23:59', 0],
    ['2027-02-01T00:00', 1],
  ])('at %s is %i', async (dateTime, expectedCount) => {
    const { context, sendRequest, readCredit } = await createBriefFixture();
    await sendRequest();
    context.setTime(dateTime);
    expect((await readCredit()).remainingCount).toBe(expectedCount);
  });

  it('is not returned by Erase', async () => {
    const { context, sendRequest, readBriefs, readCredit } = await createBriefFixture();
    await sendRequest();
    await context.store.write(deleteDiaryRows);
    expect(await readBriefs()).toEqual([]);
    expect((await readCredit()).remainingCount).toBe(0);
  });

  it('is not returned by deleting the brief', async () => {
    const { context, sendRequest, readBriefs, readCredit } = await createBriefFixture();
    await sendRequest();
    const briefId = (await readBriefs())[0]!.id;
    await deleteBrief(context, briefId);
    expect(await context.store.read((db) => findBrief(db, briefId))).toBeNull();
    expect((await readCredit()).remainingCount).toBe(0);
  });
});

it('shares a brief as text that is labelled as AI-written', async () => {
  const { context, sendRequest, readBriefs } = await createBriefFixture();
  await sendRequest();
  await shareBrief(context, (await readBriefs())[0]!);
  expect(context.files.sharedFiles[0]?.text).toMatch(
    /^Quiltday visit brief, .*\nWritten by AI.*not a diagnosis\.\n\nPain averaged 5\.\n\nQuestions\n- What could help\?\n$/,
  );
});
