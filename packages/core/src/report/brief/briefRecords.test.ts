import { describe, expect, it } from 'vitest';
import { createGad7Results, createReportPattern, createReportSources } from '../../../test/reportSources';
import type { ReportSources } from '../reportSources';
import { buildBriefRecords } from './briefRecords';
import { describeDisclosure } from './describeBrief';

function buildRecords(overrides: Partial<ReportSources>) {
  return buildBriefRecords(createReportSources(overrides));
}

describe('the records of a brief for 9 December to 7 January', () => {
  it('hold the top three patterns other than those of the period tag', () => {
    const patterns = ['period', 'stress', 'caffeine', 'alcohol', 'activity'].map((tag) =>
      createReportPattern({ factor: `tag:${tag}` }),
    );
    expect(buildRecords({ patterns }).patterns.map(({ title }) => title)).toEqual(
      ['stress', 'caffeine', 'alcohol'].map((tag) => expect.stringContaining(tag)),
    );
  });

  it('omit a score from 8 December', () => {
    expect(buildRecords({ results: [createGad7Results('2026-11-01', '2026-12-08')] }).scores).toEqual([]);
  });

  it('omit a previous score from 8 December', () => {
    const { scores } = buildRecords({ results: [createGad7Results('2026-12-08', '2026-12-09')] });
    expect(scores).toEqual([{ type: 'GAD7', date: '2026-12-09', score: 14, criteria: null, previous: null }]);
  });

  it('hold a previous score from 9 December', () => {
    const { scores } = buildRecords({ results: [createGad7Results('2026-12-09', '2027-01-07')] });
    expect(scores[0]?.previous).toEqual({ date: '2026-12-09', score: 7 });
  });
});

describe('the consent text', () => {
  it('lists each score and pattern that is sent, and nothing that is absent', () => {
    const records = buildRecords({
      results: [createGad7Results('2026-12-09', '2027-01-07')],
      patterns: [createReportPattern({ factor: 'tag:night shift' })],
    });
    expect(describeDisclosure(records).sentItems).toEqual(
      ['Your ratings', 'Anxiety (GAD-7)', '“night shift”'].map((text) => expect.stringContaining(text)),
    );
  });

  it('names the provider and its retention period', () => {
    expect(describeDisclosure(buildRecords({})).recipients).toMatch(/Anthropic may keep .* 30 days/);
  });
});
