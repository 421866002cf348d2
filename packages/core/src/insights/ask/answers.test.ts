import { describe, expect, it } from 'vitest';
import { createDays, createHistory, getDate, type DayValues } from '../../../test/histories';
import { formatDay } from '../../text/formatDate';
import { findPatterns } from '../patterns/findPatterns';
import { answerDiaryQuestion, type DiaryQuestion } from './answers';
import { answerFactorQuestion } from './factorAnswer';
import { DEFAULT_QUESTION } from './question';

function askQuestion(question: Partial<DiaryQuestion>, days: DayValues[]) {
  const { summaries, today } = createHistory(days);
  return answerDiaryQuestion({ ...DEFAULT_QUESTION, template: 'average', ...question }, summaries, today);
}

function formatDayNumber(dayNumber: number) {
  return formatDay(getDate(dayNumber), 'dayMonth');
}

describe('answerDiaryQuestion', () => {
  it('averages the rated days and gives their number', () => {
    expect(askQuestion({}, [{ pain: 3 }, {}, { fog: 9 }, { pain: 6 }])).toEqual({
      kind: 'answered',
      headline: 'Pain averaged 4.5',
      detail: 'From 2 rated days in the last 14 days.',
    });
  });

  it('leaves out the day before the period', () => {
    const days = [{ pain: 10 }, { pain: 2 }, ...createDays(6, () => ({}))];
    expect(askQuestion({ period: 'last7Days' }, days).headline).toBe('Pain averaged 2.0');
  });

  it('names the latest of tied worst days and counts the others', () => {
    expect(askQuestion({ template: 'worstDay' }, [{ pain: 8 }, { pain: 8 }, { pain: 2 }])).toMatchObject({
      headline: `${formatDayNumber(2)}, with pain at 8`,
      detail: 'Out of 3 rated days in the last 14 days. It was the same on 1 earlier day.',
    });
  });

  it('takes the highest sleep quality as the best', () => {
    const answer = askQuestion({ template: 'bestDay', symptom: 'sleepQuality' }, [
      { sleepQuality: 9 },
      { sleepQuality: 1 },
    ]);
    expect(answer.headline).toBe(`${formatDayNumber(1)}, with sleep quality at 9`);
  });

  it('counts bad days apart from too-unwell days', () => {
    const days = [{ pain: 8, badDay: true }, { tooUnwell: true }, { pain: 3 }];
    expect(askQuestion({ template: 'badDays' }, days)).toMatchObject({
      headline: 'You marked 1 bad day',
      detail: 'Out of 2 logged days in the last 14 days. You were too unwell to log on 1 other day.',
    });
  });

  it('compares calendar months with the n of each', () => {
    const days = createDays(33, (index) => ({ pain: index < 31 ? 6 : 3 }));
    expect(askQuestion({ template: 'monthComparison' }, days)).toMatchObject({
      headline: 'Pain averaged 3.0 this month, against 6.0 last month',
      detail: 'From 2 rated days this month and 31 last month.',
    });
  });

  it('says which month is missing', () => {
    expect(askQuestion({ template: 'monthComparison' }, [{ pain: 3 }]).detail).toBe(
      'There is no pain rating from last month.',
    );
  });

  it('counts the top region among the days with a body map', () => {
    const days: DayValues[] = [
      { regions: ['chest', 'lower back'] },
      { regions: ['lower back'] },
      { pain: 5 },
    ];
    expect(askQuestion({ template: 'topRegion' }, days)).toMatchObject({
      headline: 'Lower back',
      detail: 'Marked on 2 of 2 days with a body map in the last 14 days.',
    });
  });

  it.each(['average', 'worstDay', 'bestDay', 'badDays', 'monthComparison', 'topRegion'] as const)(
    'reports missing data for %s in an empty diary',
    (template) => {
      expect(askQuestion({ template }, [{}]).kind).toBe('missingData');
    },
  );
});

describe('answerFactorQuestion', () => {
  function askAboutSleep(dayCount: number, fogAfterShortSleep: number) {
    const history = createHistory(
      createDays(dayCount, (index) =>
        index % 3 === 0 ? { sleepHours: 5, fog: fogAfterShortSleep } : { sleepHours: 5.5, fog: 5 },
      ),
    );
    return answerFactorQuestion(
      { factor: 'shortSleep', symptom: 'fog' },
      findPatterns(history, history.today),
    );
  }

  it('gives both means and counts for a pattern', () => {
    expect(askAboutSleep(60, 8)).toMatchObject({
      headline: 'There is a pattern: Fog +60% after under 5.5 hours of sleep',
      detail: 'Fog averaged 8.0 after under 5.5 hours of sleep (20 days), and 5.0 otherwise (40 days).',
    });
  });

  it('gives the means of a small difference without calling it a pattern', () => {
    expect(askAboutSleep(60, 5.5)).toMatchObject({
      headline: 'No clear pattern so far',
      detail: expect.stringContaining('Fog averaged 5.5 after under 5.5 hours of sleep (20 days)'),
    });
  });

  it('calls nothing a pattern before 28 logged days', () => {
    expect(askAboutSleep(27, 8).detail).toContain('A pattern needs 28 logged days, and you have 27.');
  });

  it('says what is missing when a group is too small', () => {
    expect(askAboutSleep(18, 8).detail).toBe(
      'This needs a fog rating on 7 days with short sleep and 7 days without.',
    );
  });
});
