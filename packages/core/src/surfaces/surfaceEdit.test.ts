import { describe, expect, it } from 'vitest';
import { describeEditConfirmation } from './surfaceEdit';

const ENTRY_KEY = { date: '2027-01-07', slot: 'evening' } as const;

describe('describeEditConfirmation', () => {
  it('names the field, value, day and slot of a rating', () => {
    expect(describeEditConfirmation({ kind: 'pain', value: 6 }, ENTRY_KEY)).toBe(
      'Log pain 6 of 10 for Thursday evening?',
    );
  });

  it('names the day and slot of a bad day', () => {
    expect(describeEditConfirmation({ kind: 'badDay', value: true }, ENTRY_KEY)).toBe(
      'Log a bad day for Thursday evening?',
    );
  });
});
