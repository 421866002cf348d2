import { addDays } from '@quiltday/core/calendar/day';
import type { Tier } from '@quiltday/core/subscription/gate';
import { describe, expect, it } from 'vitest';
import { createTestInsightsContext, repeatRating } from '../../../test/testInsightsContext';
import { endFlare, removeFlareStart, reopenFlare, setFlareHelped, startFlare } from './flareWrites';
import { loadFlareDetail, loadFlareList, loadFlares, loadFlaresInRange } from './loadFlares';

const TODAY = '2027-01-07';

/** A diary of 15 days of pain 4, followed by `ratings` up to TODAY. */
async function createDiary(ratings: number[]) {
  const context = await createTestInsightsContext();
  await context.ratePainUntilToday([...repeatRating(4, 15), ...ratings]);
  return {
    ...context,
    listFlares: () => context.store.read((db) => loadFlares(db, context.getToday())),
    loadDetail: (date: string, tier: Tier) =>
      context.store.read((db) => loadFlareDetail(db, date, TODAY, tier)),
  };
}

describe('starting and ending', () => {
  it('starts a flare today', async () => {
    const diary = await createDiary([]);
    await startFlare(diary);
    expect(await diary.listFlares()).toMatchObject([{ startDate: TODAY, endDate: null }]);
  });

  it('ends a detected flare today', async () => {
    const diary = await createDiary([7, 7, 7]);
    await endFlare(diary);
    expect(await diary.listFlares()).toMatchObject([{ endDate: TODAY, isEndedManually: true }]);
  });

  it('continues a flare that is ended and started on the same day', async () => {
    const diary = await createDiary([7, 7, 4]);
    await endFlare(diary);
    await startFlare(diary);
    diary.setTime('2027-01-08T20:00');
    await diary.ratePainUntilToday([4]);
    expect(await diary.listFlares()).toMatchObject([{ startDate: '2027-01-05', endDate: '2027-01-06' }]);
  });

  it('does not let an end with no ongoing flare cut a later one short', async () => {
    const diary = await createDiary([7]);
    await endFlare(diary);
    diary.setTime('2027-01-08T20:00');
    await diary.ratePainUntilToday([7]);
    expect(await diary.listFlares()).toMatchObject([{ startDate: TODAY, endDate: null }]);
  });

  it('reopens an ended flare', async () => {
    const diary = await createDiary([7, 7]);
    await endFlare(diary);
    await reopenFlare(diary, { endDate: TODAY });
    expect(await diary.listFlares()).toMatchObject([{ endDate: null }]);
  });

  it('removes a flare that was started by mistake', async () => {
    const diary = await createDiary([]);
    await startFlare(diary);
    await removeFlareStart(diary, { startDate: TODAY, endDate: null });
    expect(await diary.listFlares()).toEqual([]);
  });
});

describe('what helped', () => {
  it('survives an edit that moves the start of the flare', async () => {
    const diary = await createDiary([7, 7, 7]);
    await setFlareHelped(diary, TODAY, ' Heat ', true);
    await diary.ratePainUntilToday([4, 7, 7]);
    expect(await diary.listFlares()).toMatchObject([{ startDate: '2027-01-06', helpedTags: ['heat'] }]);
  });

  it('is removed from only one part of a flare that an edit has split', async () => {
    const diary = await createDiary([7, 7, 7, 7, 7, 7]);
    await setFlareHelped(diary, TODAY, 'heat', true);
    await diary.ratePainUntilToday([7, 7, 4, 4, 7, 7]);
    await setFlareHelped(diary, TODAY, 'heat', false);
    expect((await diary.listFlares()).map((flare) => flare.helpedTags)).toEqual([['heat'], []]);
  });

  it('offers a typed answer as a chip afterwards', async () => {
    const diary = await createDiary([7, 7]);
    await setFlareHelped(diary, TODAY, 'TENS machine', true);
    expect(await diary.loadDetail(TODAY, 'free')).toMatchObject({
      helpedOptions: expect.arrayContaining(['tens machine']),
    });
  });

  it('reports a date that is in no flare', async () => {
    expect(await setFlareHelped(await createDiary([]), TODAY, 'heat', true)).toBe('flareNotFound');
  });

  it('rejects blank text', async () => {
    await expect(setFlareHelped(await createDiary([7, 7]), TODAY, ' ', true)).rejects.toThrow(
      'Type what helped.',
    );
  });
});

describe('loading', () => {
  it.each([
    [29, 0],
    [30, 1],
  ])('on the free tier, a flare that ended %i days ago gives %i locked', async (ageDays, lockedCount) => {
    const diary = await createDiary([7, 7, ...repeatRating(4, ageDays)]);
    expect(await diary.store.read((db) => loadFlareList(db, TODAY, 'free'))).toMatchObject({ lockedCount });
  });

  it.each([
    ['free', 'locked'],
    ['plus', 'found'],
  ] as const)('on the %s tier, the page of an old flare is %s', async (tier, expectedKind) => {
    const diary = await createDiary([7, 7, ...repeatRating(4, 30)]);
    expect((await diary.loadDetail(addDays(TODAY, -30), tier)).kind).toBe(expectedKind);
  });

  it('gives the three days before a flare apart from its own days', async () => {
    const diary = await createDiary([1, 2, 3, 7, 8, 4, 4]);
    expect(await diary.loadDetail('2027-01-05', 'free')).toMatchObject({
      leadUpDays: [{ pain: 1 }, { pain: 2 }, { pain: 3 }],
      flareDays: [{ pain: 7 }, { pain: 8 }],
    });
  });

  it('gives a range the flare that began long before it', async () => {
    const diary = await createDiary(repeatRating(7, 80));
    const flares = await diary.store.read((db) =>
      loadFlaresInRange(db, { start: '2027-01-01', end: TODAY }, TODAY),
    );
    expect(flares).toMatchObject([{ startDate: addDays(TODAY, -79), endDate: null }]);
  });
});
