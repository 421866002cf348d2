import { SLOTS } from '@quiltday/core/calendar/diaryTime';
import { getSlotValue, type DiaryDay } from '@quiltday/core/diary/diaryDay';
import { RATING_FIELDS, SYMPTOMS, type RatingField } from '@quiltday/core/diary/ratings';
import { createTap } from '@quiltday/core/test/inboxCommands';
import { parseLocalTime } from '@quiltday/core/test/time';
import { listDiaryDays } from '@quiltday/storage/queries/diary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestSurfaces } from '../../../test/testSurfaces';
import { drainInbox } from './drainInbox';

const RANGE = { start: '2027-01-05', end: '2027-01-06' };

/** Taps at distinct times, oldest first, each with the date and slot that it must reach. */
function createTapsArbitrary(fields: readonly RatingField[]) {
  const tapArbitrary = fc.record({
    date: fc.constantFrom(RANGE.start, RANGE.end),
    slot: fc.constantFrom(...SLOTS),
    source: fc.constantFrom('widget', 'watch', 'shortcut'),
    kind: fc.constantFrom(...fields, 'badDay'),
    rating: fc.integer({ min: 0, max: 10 }),
  });
  return fc.array(tapArbitrary, { minLength: 1, maxLength: 10 }).map((taps) =>
    taps
      .map(({ date, slot, source, kind, rating }, index) => {
        const dateTime = `${date}T${slot === 'morning' ? '09:00' : '21:00'}`;
        const value = kind === 'badDay' ? true : rating;
        const at = parseLocalTime(dateTime) + index;
        return { date, slot, command: createTap(dateTime, { at, kind, value, source }) };
      })
      .sort((left, right) => left.command.at - right.command.at),
  );
}

type Taps = ReturnType<typeof createTapsArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

/** `deliveries` holds every tap once or twice, shuffled. */
function createDeliveryArbitrary(fields: readonly RatingField[]) {
  return createTapsArbitrary(fields).chain((taps) =>
    fc.subarray(taps).chain((duplicates) => {
      const allTaps = [...taps, ...duplicates];
      const deliveries = fc.shuffledSubarray(allTaps, { minLength: allTaps.length });
      return fc.record({ taps: fc.constant(taps), deliveries });
    }),
  );
}

async function createContext() {
  return { ...(await createTestContext()), surfaces: createTestSurfaces() };
}

function readDiary(context: Awaited<ReturnType<typeof createContext>>) {
  return context.store.read((db) => listDiaryDays(db, RANGE));
}

async function drainOneByOne(taps: Taps) {
  const context = await createContext();
  for (const { command } of taps) {
    context.surfaces.addCommands(command);
    await drainInbox(context);
  }
  return readDiary(context);
}

/** An independent model: the last rating of a field wins, and Bad day gives unrated symptoms 8. */
function getExpectedValues(taps: Taps) {
  const values: Record<string, number | boolean> = {};
  for (const { date, slot, command } of taps) {
    for (const displayedSlot of command.kind === 'sleepQuality' ? SLOTS : [slot]) {
      values[`${date} ${displayedSlot} ${command.kind}`] = command.value;
    }
    if (command.kind === 'badDay') {
      for (const symptom of SYMPTOMS) values[`${date} ${slot} ${symptom}`] ??= 8;
    }
  }
  return values;
}

function getDisplayedValues(diaryDays: DiaryDay[]) {
  const values: Record<string, number | boolean> = {};
  for (const day of diaryDays) {
    for (const slot of SLOTS) {
      if (day[slot]?.badDay) values[`${day.date} ${slot} badDay`] = true;
      for (const field of RATING_FIELDS) {
        const value = getSlotValue(day, slot, field);
        if (value !== null) values[`${day.date} ${slot} ${field}`] = value;
      }
    }
  }
  return values;
}

it('ends with the last tap of each field when commands are repeated, late and out of order', async () => {
  await fc.assert(
    fc.asyncProperty(createDeliveryArbitrary(RATING_FIELDS), async ({ taps, deliveries }) => {
      expect(getDisplayedValues(await drainOneByOne(deliveries))).toEqual(getExpectedValues(taps));
    }),
  );
});

// Sleep quality is excluded: its value is the same in any order, but the slot that stores it is not.
it('stores identical entries, including source and timestamps, in any order of delivery', async () => {
  await fc.assert(
    fc.asyncProperty(createDeliveryArbitrary(SYMPTOMS), async ({ taps, deliveries }) => {
      expect(await drainOneByOne(deliveries)).toEqual(await drainOneByOne(taps));
    }),
  );
});

it('loses no tap when a drain is interrupted at each SQL statement and file deletion in turn', async () => {
  await fc.assert(
    fc.asyncProperty(createTapsArbitrary(RATING_FIELDS), async (taps) => {
      const context = await createContext();
      context.surfaces.addCommands(...taps.map((tap) => tap.command));
      let failureCount = 0;
      while (context.surfaces.inbox.size > 0) {
        let statementIndex = 0;
        let deletionIndex = 0;
        context.failStatements(() => statementIndex++ === failureCount);
        context.surfaces.failDeletions(() => deletionIndex++ === 1);
        const isComplete = await drainInbox(context).then(
          () => true,
          () => false,
        );
        if (isComplete) break;
        failureCount += 1;
      }
      context.failStatements(() => false);

      expect(failureCount).toBeGreaterThan(taps.length);
      expect(getDisplayedValues(await readDiary(context))).toEqual(getExpectedValues(taps));
    }),
    { numRuns: 20 },
  );
});

it('quarantines a file truncated at any length and saves every other command', async () => {
  const json = JSON.stringify(createTap('2027-01-06T22:00'));
  await fc.assert(
    fc.asyncProperty(createTapsArbitrary(RATING_FIELDS), fc.nat(json.length - 1), async (taps, length) => {
      const context = await createContext();
      context.surfaces.inbox.set('truncated.json', json.slice(0, length));
      context.surfaces.addCommands(...taps.map((tap) => tap.command));

      await drainInbox(context);

      expect([...context.surfaces.quarantine.keys()]).toEqual(['truncated.json']);
      expect(getDisplayedValues(await readDiary(context))).toEqual(getExpectedValues(taps));
    }),
  );
});
