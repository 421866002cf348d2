import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseLocalTime, setTimeZone, timeZoneArbitrary } from '../../test/time';
import { getEntryKey } from '../calendar/diaryTime';
import { MS_PER_HOUR, toWallClock } from '../calendar/wallClock';
import { applyDiaryCommand, createEmptyDiaryDay, type DiaryEdit } from '../diary/diaryDay';
import { buildSnapshot, getSnapshotRange } from './snapshot';
import { describeEntryKey } from './surfaceEdit';

const SETTINGS = { morningTime: '08:00', eveningTime: '20:00', appLockOn: false };
const THURSDAY_EVENING = Date.UTC(2027, 0, 7, 20);

/** Applies `edits` to Thursday 2027-01-07. */
function createSnapshot({ now = THURSDAY_EVENING, settings = SETTINGS, edits = [] as DiaryEdit[] }) {
  const diaryDay = edits.reduce(
    (day, edit) => applyDiaryCommand(day, { ...edit, at: now, source: 'app' }),
    createEmptyDiaryDay('2027-01-07'),
  );
  const range = getSnapshotRange(now);
  return buildSnapshot({ range, diaryDays: [diaryDay], settings, drainedIds: [], erasedAt: null });
}

describe('snapshot values', () => {
  it('shows a rating of 0 in its own slot only', () => {
    const { slots } = createSnapshot({ edits: [{ kind: 'pain', value: 0, slot: 'morning' }] });
    expect(slots.slice(0, 3).map((slot) => slot.ratings)).toEqual([{ pain: 0 }, {}, {}]);
  });

  it('shows sleep quality in both slots of its day', () => {
    const { slots } = createSnapshot({ edits: [{ kind: 'sleepQuality', value: 3, slot: 'morning' }] });
    expect(slots.slice(0, 3).map((slot) => slot.ratings.sleepQuality)).toEqual([3, 3, undefined]);
  });

  it('shows Bad day with the values that it filled', () => {
    const { slots } = createSnapshot({ edits: [{ kind: 'badDay', value: true, slot: 'evening' }] });
    expect(slots[1]).toMatchObject({ badDay: true, ratings: { pain: 8, fatigue: 8, fog: 8 } });
  });

  it('equals the snapshot of an empty diary while the app lock is on', () => {
    const settings = { ...SETTINGS, appLockOn: true };
    const edits: DiaryEdit[] = [
      { kind: 'sleepQuality', value: 3, slot: 'morning' },
      { kind: 'badDay', value: true, slot: 'evening' },
    ];
    expect(createSnapshot({ settings, edits })).toEqual({ ...createSnapshot({}), valuesHidden: true });
  });
});

describe('snapshot slots', () => {
  it('covers 30 days', () => {
    expect(createSnapshot({}).slots.at(-1)?.endsAt).toBe(parseLocalTime('2027-02-06T04:00'));
  });

  it('starts the evening after midnight when the log times are late', () => {
    const { slots } = createSnapshot({
      settings: { ...SETTINGS, morningTime: '23:00', eveningTime: '03:00' },
    });
    expect(slots[1]).toMatchObject({
      title: 'Thursday evening',
      startsAt: parseLocalTime('2027-01-08T01:00'),
    });
  });

  it('shortens the evening in which the clocks go forward', () => {
    setTimeZone('America/New_York');
    const evening = createSnapshot({ now: parseLocalTime('2027-03-13T20:00') }).slots[1]!;
    expect((evening.endsAt - evening.startsAt) / MS_PER_HOUR).toBe(13);
  });

  it('names the Entry that a tap goes to at both ends of every slot, in any time zone', () => {
    const instantArbitrary = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) });
    fc.assert(
      fc.property(timeZoneArbitrary, instantArbitrary, (timeZone, now) => {
        setTimeZone(timeZone);
        for (const slot of createSnapshot({ now }).slots) {
          for (const instant of [slot.startsAt, slot.endsAt - 1]) {
            expect(slot.title).toBe(describeEntryKey(getEntryKey(toWallClock(instant), SETTINGS)));
          }
        }
      }),
    );
  });
});
