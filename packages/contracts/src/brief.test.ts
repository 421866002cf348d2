import {
  createBriefRecords,
  createReportDay,
  createReportMedication,
} from '@quiltday/core/test/periodRecords';
import { describe, expect, it } from 'vitest';
import { briefRequestSchema, briefResponseSchema } from './brief';

const DAY = createReportDay('2027-01-01', { pain: 5 });
const SCORE = { type: 'GAD7', date: '2027-01-01', score: 21, criteria: null, previous: null };
const FLARE = { start: '2027-01-01', end: '2027-01-07', startedEarlier: false, isOngoing: false };

function isValidRequest(overrides: object) {
  const records = { ...createBriefRecords(), ...overrides };
  return briefRequestSchema.safeParse({ proof: { store: 'google', purchaseToken: 'token' }, records })
    .success;
}

describe("a brief's request", () => {
  it('accepts records within 30 days', () => {
    expect(isValidRequest({ days: [DAY], scores: [SCORE], flares: [FLARE] })).toBe(true);
  });

  it.each([
    ['a range of 31 days', { range: { start: '2026-12-08', end: '2027-01-07' } }],
    ['a range of 29 days', { range: { start: '2026-12-10', end: '2027-01-07' } }],
    ['an impossible date', { range: { start: '2026-13-40', end: '2027-01-07' } }],
    ['a day before the range', { days: [{ ...DAY, date: '2026-12-08' }] }],
    ['a repeated day', { days: [DAY, DAY] }],
    ['a rating of 11', { days: [{ ...DAY, pain: 11 }] }],
    ['a note', { days: [{ ...DAY, notes: ['Private'] }] }],
    ['a tag', { days: [{ ...DAY, tags: ['period'] }] }],
    ['a name', { reportName: 'Maya' }],
    ['a score above its maximum', { scores: [{ ...SCORE, score: 22 }] }],
    ['a flare that ends after the range', { flares: [{ ...FLARE, end: '2027-01-08' }] }],
    ['a flare that ends before it starts', { flares: [{ ...FLARE, end: '2026-12-31' }] }],
    [
      'more doses taken than due',
      {
        medications: [
          createReportMedication({
            adherence: { dueCount: 1, takenCount: 2, skippedCount: 0, notRecordedCount: 0 },
          }),
        ],
      },
    ],
  ])('rejects %s', (_case, overrides) => {
    expect(isValidRequest(overrides)).toBe(false);
  });
});

it("rejects a brief's response whose summary is blank", () => {
  expect(briefResponseSchema.safeParse({ summary: ' ', questions: [], changes: [] }).success).toBe(false);
});
