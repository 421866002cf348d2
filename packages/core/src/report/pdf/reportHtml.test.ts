import { describe, expect, it } from 'vitest';
import { createReportDay, createReportMedication } from '../../../test/periodRecords';
import { createCrowdedReport, createReportContent, createTypicalReport } from '../../../test/reportContents';
import type { PeriodRecords } from '../periodRecords';
import { getRegionPaperSize } from './paperSize';
import { buildReportHtml, type ReportContent } from './reportHtml';

function buildHtml(records: Partial<PeriodRecords> = {}, overrides: Partial<ReportContent> = {}) {
  return buildReportHtml(createReportContent(records, overrides), 'A4');
}

function createShortMedications(count: number) {
  return Array.from({ length: count }, (_, index) => createReportMedication({ name: `Drug ${index + 1}` }));
}

describe("the PDF's HTML", () => {
  it('escapes every text that a user types', () => {
    const text = '<b>A&B</b>';
    const html = buildHtml(
      {
        medications: [createReportMedication({ name: text, course: text })],
        doseChanges: [{ date: '2027-01-01', medicationName: text, description: text }],
        patterns: [{ title: text, means: '' }],
      },
      { reportName: text, questions: [text] },
    );
    expect(html).not.toContain(text);
    expect(html.match(/&lt;b&gt;A&amp;B&lt;\/b&gt;/g)).toHaveLength(7);
  });

  it('has no script and loads no resource', () => {
    expect(buildReportHtml(createTypicalReport(), 'A4')).not.toMatch(
      /<script|<link|src=|href=|url\(|@import/,
    );
  });

  it('says that it is not a diagnosis, even when empty', () => {
    expect(buildHtml()).toContain('This is not a diagnosis.');
  });

  it('prints no NaN, null or undefined for an empty diary', () => {
    expect(buildHtml()).not.toMatch(/NaN|null|undefined|Infinity/);
  });

  it('drops blank questions', () => {
    expect(buildHtml({}, { questions: [' ', ''] })).toContain('None written down.');
  });

  it('breaks the pain line at a missing day', () => {
    const days = ['2027-01-01', '2027-01-02', '2027-01-04'].map((date) => createReportDay(date, { pain: 5 }));
    const pathData = /class="pain" d="([^"]*)"/.exec(buildHtml({ days }))?.[1];
    expect(pathData?.match(/[ML]/g)).toEqual(['M', 'L', 'M']);
  });

  it('shades half of the plot for a flare of 15 of 30 days', () => {
    const html = buildHtml({
      flares: [{ start: '2026-12-09', end: '2026-12-23', startedEarlier: true, isOngoing: false }],
    });
    expect(html).toMatch(/class="flare" x="40" y="\d+"\s+width="223"/);
  });

  it('draws one marker for the dose changes of one day', () => {
    const doseChanges = ['2027-01-01', '2027-01-01', '2027-01-05'].map((date) => ({
      date,
      medicationName: 'Pregabalin',
      description: 'Stopped',
    }));
    expect(buildHtml({ doseChanges }).match(/class="dose-change"/g)).toHaveLength(2);
  });

  it('gives the lines that questions leave unused to medications', () => {
    expect(buildHtml({ medications: createShortMedications(20) })).toContain('<bdi>Drug 20</bdi>');
  });

  it.each([
    [13, '<bdi>Drug 13</bdi>'],
    [14, 'and 2 more: Drug 13, Drug 14'],
  ])('names all of %i short-named medications on a full page', (count, expected) => {
    const report = createCrowdedReport();
    const summary = { ...report.summary, medications: createShortMedications(count) };
    expect(buildReportHtml({ ...report, summary }, 'Letter')).toContain(expected);
  });
});

it.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('the paper size of region %s is %s', (regionCode, expected) => {
  expect(getRegionPaperSize(regionCode)).toBe(expected);
});
