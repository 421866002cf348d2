import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { summarizeDay, summarizeDays } from './daySummary';
import { revertDiaryChange } from './diaryChange';
import { applyDiaryCommand, createEmptyDiaryDay, listClearingEdits, listDeletionEdits } from './diaryDay';

const EMPTY_DAY = createEmptyDiaryDay('2027-01-07');
const BAD_DAY = { kind: 'badDay', value: true };
const TOO_UNWELL = { kind: 'tooUnwell', value: true };

function applyEdits(edits, diaryDay = EMPTY_DAY) {
  return edits
    .map((edit) => ({ slot: 'evening', source: 'app', at: 1000, ...edit }))
    .reduce(applyDiaryCommand, diaryDay);
}

const symptomEditArbitrary = fc.oneof(
  fc.record({
    kind: fc.constantFrom('pain', 'fatigue', 'fog'),
    value: fc.option(fc.integer({ min: 0, max: 10 }), { freq: 2 }),
  }),
  fc.record({ kind: fc.constant('badDay'), value: fc.boolean() }),
);

describe('Bad day', () => {
  it('fills only the empty symptoms, and records which', () => {
    expect(applyEdits([{ kind: 'pain', value: 3 }, BAD_DAY]).evening).toMatchObject({
      pain: 3,
      fatigue: 8,
      fog: 8,
      sleepQuality: null,
      filled: ['fatigue', 'fog'],
    });
  });

  it('keeps a rating of zero', () => {
    expect(applyEdits([{ kind: 'fog', value: 0 }, BAD_DAY]).evening.fog).toBe(0);
  });

  it('yields to a real rating that was made earlier but arrives later', () => {
    expect(applyEdits([BAD_DAY, { kind: 'pain', value: 5, source: 'watch', at: 1 }]).evening).toMatchObject({
      pain: 5,
      filled: ['fatigue', 'fog'],
    });
  });

  it('is removed when its last symptom is cleared', () => {
    const diaryDay = applyEdits([BAD_DAY]);
    expect(
      applyEdits(listClearingEdits(diaryDay, 'evening', ['pain', 'fatigue', 'fog']), diaryDay).evening.badDay,
    ).toBe(false);
  });
});

describe('command order', () => {
  it('gives the same values for any order of external commands', () => {
    const commandsArbitrary = fc
      .array(symptomEditArbitrary, { minLength: 1 })
      .map((edits) => edits.map((edit, at) => ({ ...edit, at, source: 'watch' })))
      .chain((commands) =>
        fc.tuple(fc.constant(commands), fc.shuffledSubarray(commands, { minLength: commands.length })),
      );
    fc.assert(
      fc.property(commandsArbitrary, ([ordered, shuffled]) => {
        expect(summarizeDay(applyEdits(shuffled))).toEqual(summarizeDay(applyEdits(ordered)));
      }),
      { numRuns: 1000 },
    );
  });

  it('does not let a late tap revive a deleted entry', () => {
    const diaryDay = applyEdits([{ kind: 'pain', value: 3 }]);
    const lateTap = { kind: 'fog', value: 5, source: 'widget', at: 1 };
    expect(summarizeDays([applyEdits([...listDeletionEdits(diaryDay.evening), lateTap], diaryDay)])).toEqual(
      [],
    );
  });

  it('applies a tap in the app after the clock was set back', () => {
    expect(
      applyEdits([
        { kind: 'pain', value: 3 },
        { kind: 'pain', value: 6, at: 1 },
      ]).evening.pain,
    ).toBe(6);
  });
});

describe('validation', () => {
  it.each([-1, 11, 2.5, NaN])('rejects a rating of %s', (value) => {
    expect(() => applyEdits([{ kind: 'pain', value }])).toThrow('command.value for pain');
  });
});

describe('sleep values', () => {
  const diaryDay = applyEdits([
    { kind: 'sleepQuality', value: 3, slot: 'morning' },
    { kind: 'pain', value: 5 },
    { kind: 'sleepQuality', value: 7 },
  ]);

  it('sends an edit to the entry that holds the value', () => {
    expect([diaryDay.morning.sleepQuality, diaryDay.evening.sleepQuality]).toEqual([7, null]);
  });

  it('survive the deletion of the other entry', () => {
    expect(summarizeDay(applyEdits(listDeletionEdits(diaryDay.evening), diaryDay)).sleepQuality).toBe(7);
  });
});

describe('too unwell', () => {
  it('is replaced by a rating', () => {
    expect(applyEdits([TOO_UNWELL, { kind: 'pain', value: 9 }]).tooUnwell).toBe(false);
  });

  it('is not replaced by a note', () => {
    expect(applyEdits([TOO_UNWELL, { kind: 'note', value: 'In bed' }]).tooUnwell).toBe(true);
  });
});

describe('daily values', () => {
  it('averages only the slots that have a value', () => {
    const edits = [
      { kind: 'pain', value: 3, slot: 'morning' },
      { kind: 'pain', value: 6 },
      { kind: 'fog', value: 4 },
    ];
    expect(summarizeDay(applyEdits(edits))).toMatchObject({ pain: 4.5, fog: 4, fatigue: null });
  });

  it('takes the union of the regions of both slots', () => {
    const edits = [
      { kind: 'regions', value: ['chest', 'left arm'], slot: 'morning' },
      { kind: 'regions', value: ['chest', 'abdomen'] },
    ];
    expect(summarizeDay(applyEdits(edits)).regionCount).toBe(3);
  });

  it('treats no marked region as unknown', () => {
    expect(summarizeDay(applyEdits([{ kind: 'pain', value: 3 }])).regionCount).toBeNull();
  });

  it('does not count a day with only a tag as logged', () => {
    expect(summarizeDay(applyEdits([{ kind: 'tags', value: ['stress'] }])).isLogged).toBe(false);
  });
});

describe('undo', () => {
  it('restores the values from before any edit', () => {
    const editArbitrary = fc.oneof(
      symptomEditArbitrary,
      fc.constant(TOO_UNWELL),
      fc.record({ kind: fc.constant('note'), value: fc.string() }),
    );
    fc.assert(
      fc.property(fc.array(editArbitrary), editArbitrary, (earlierEdits, edit) => {
        const before = applyEdits(earlierEdits);
        const after = applyEdits([edit], before);
        expect(summarizeDay(revertDiaryChange(after, { before, after }))).toEqual(summarizeDay(before));
      }),
    );
  });

  it('keeps a rating that was made after Bad day', () => {
    const after = applyEdits([BAD_DAY]);
    const current = applyEdits([{ kind: 'pain', value: 8 }], after);
    expect(revertDiaryChange(current, { before: EMPTY_DAY, after }).evening).toMatchObject({
      pain: 8,
      fatigue: null,
      badDay: false,
      filled: [],
    });
  });
});
