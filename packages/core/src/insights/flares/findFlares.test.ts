import { describe, expect, it } from 'vitest';
import { createDays, createHistory, getDate, type DayValues } from '../../../test/histories';
import { countDaysBetween } from '../../calendar/day';
import { findFlares } from './findFlares';
import type { FlareAnnotations, FlareMark } from './flare';

type DayInput = number | DayValues;

const MISSING = {};
const UNWELL = { tooUnwell: true };
const BASELINE = repeatDay(4, 30);

function repeatDay(day: DayInput, dayCount: number) {
  return new Array<DayInput>(dayCount).fill(day);
}

function createMark(kind: FlareMark['kind'], dayNumber: number) {
  return { kind, date: getDate(dayNumber) };
}

function listFlares(days: DayInput[], annotations: Partial<FlareAnnotations> = {}) {
  const { summaries, today } = createHistory(
    days.map((day) => (typeof day === 'number' ? { pain: day } : day)),
  );
  return findFlares(summaries, today, { marks: [], helpedRecords: [], ...annotations });
}

/** Each flare as "31-32", or "31-" while ongoing. */
function listSpans(days: DayInput[], ...marks: FlareMark[]) {
  const toDayNumber = (date: string) => countDaysBetween(getDate(0), date);
  return listFlares(days, { marks }).map(
    ({ startDate, endDate }) => `${toDayNumber(startDate)}-${endDate ? toDayNumber(endDate) : ''}`,
  );
}

describe('after 30 days of pain 4', () => {
  it.each<[string, DayInput[], string[]]>([
    ['two days at median + 2 start a flare and two at median + 1 close it', [6, 7, 5, 5], ['31-32']],
    ['days just under median + 2 are no flare', [5.5, 5.5, 4, 4], []],
    ['days just over median + 1 are not calm', [6, 6, 5.5, 5.5, 4, 4], ['31-34']],
    ['one high day is no flare', [9, 4, 4], []],
    ['one calm day does not close a flare', [6, 6, 5, 7, 5, 4], ['31-34']],
    ['high days that are not adjacent are no flare', [7, MISSING, 7, 4, 4], []],
    ['too-unwell days continue a flare', [7, 7, UNWELL, UNWELL, 7, 4, 4], ['31-35']],
    ['too-unwell days are not missing', [7, 7, ...repeatDay(UNWELL, 8), 4, 4], ['31-40']],
    ['a bad day with low pain is not calm', [7, 7, 4, { pain: 3, badDay: true }, 4, 4], ['31-34']],
    ['the median stays frozen through a long flare', [...repeatDay(7, 25), 4, 4], ['31-55']],
    ['missing days may lie between the calm days', [7, 7, MISSING, 2, MISSING, 2], ['31-32']],
    ['a flare with one calm day is ongoing', [7, 7, 4], ['31-']],
    ['six missing days do not close a flare', [7, 7, ...repeatDay(MISSING, 6), 7], ['31-']],
    ['seven missing days close a flare', [7, 7, ...repeatDay(MISSING, 7), 7], ['31-32']],
    ['a lasting shift never closes', repeatDay(7, 400), ['31-']],
    ['a second flare can follow the closing days', [7, 7, 4, 4, 7, 7], ['31-32', '35-']],
  ])('%s', (_rule, days, expected) => {
    expect(listSpans([...BASELINE, ...days])).toEqual(expected);
  });
});

describe('the median and the peak', () => {
  it.each([
    [9, []],
    [10, ['11-']],
  ])('with %i prior values gives %j', (valueCount, expected) => {
    expect(listSpans([...repeatDay(4, valueCount), 7, 7])).toEqual(expected);
  });

  it('ignores values older than 30 days', () => {
    expect(listSpans([...repeatDay(4, 10), ...repeatDay(MISSING, 21), 7, 7])).toEqual([]);
  });

  it('takes the peak from single ratings, not daily means', () => {
    expect(listFlares([...BASELINE, { pain: 7, peakPain: 9 }, 8])[0]?.peakPain).toBe(9);
  });

  it('finds nothing in an empty diary', () => {
    expect(findFlares([], getDate(1))).toEqual([]);
  });

  it('ignores days after today', () => {
    const { summaries } = createHistory(createDays(32, (index) => ({ pain: index < 30 ? 4 : 7 })));
    expect(findFlares(summaries, getDate(31))).toEqual([]);
  });
});

describe('manual marks', () => {
  it('keeps a started flare open above a median of 8', () => {
    expect(listSpans([...repeatDay(9, 30), 10, 10, 10, 9, 9], createMark('started', 31))).toEqual(['31-']);
  });

  it('closes a started flare by calm days once it has had a high day', () => {
    expect(listSpans([...BASELINE, 5, 5, 7, 4, 4], createMark('started', 31))).toEqual(['31-33']);
  });

  it('closes a started flare after seven missing days', () => {
    expect(listSpans([5, ...repeatDay(MISSING, 7)], createMark('started', 1))).toEqual(['1-1']);
  });

  it('starts a flare with no ratings at all', () => {
    expect(listFlares([MISSING], { marks: [createMark('started', 1)] })).toMatchObject([
      { endDate: null, peakPain: null, isStartedManually: true },
    ]);
  });

  it('does not restart a lasting shift that was ended', () => {
    expect(listSpans([...BASELINE, ...repeatDay(7, 40)], createMark('ended', 35))).toEqual(['31-35']);
  });

  it('detects a new flare after an ended one has eased', () => {
    expect(listSpans([...BASELINE, 7, 7, 7, 4, 7, 7], createMark('ended', 32))).toEqual(['31-32', '35-']);
  });

  it('ignores an end mark outside any flare', () => {
    expect(listSpans([...BASELINE, 7, 7], createMark('ended', 30))).toEqual(['31-']);
  });
});

describe('what helped', () => {
  const helpedRecords = [{ startDate: getDate(31), endDate: getDate(32), tag: 'heat' }];

  it('follows a flare whose dates moved but still overlap', () => {
    expect(listFlares([...BASELINE, 4, 7, 7, 4, 4], { helpedRecords })[0]?.helpedTags).toEqual(['heat']);
  });

  it('does not attach to a flare on other dates', () => {
    expect(listFlares([...BASELINE, 4, 4, 7, 7], { helpedRecords })[0]?.helpedTags).toEqual([]);
  });
});
