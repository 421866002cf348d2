import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import { courses, coursesRowSchema, doseLogs, doseLogsRowSchema } from '@quiltday/storage/schema/medications';
import { createTestStore } from '@quiltday/storage/test/sqlite';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertSampleMedications } from './medications';

async function createSampleStore(dayCount: number) {
  const store = await createTestStore();
  await store.write((db) =>
    insertSampleMedications(db, getRangeEndingOn('2027-01-06', dayCount), randomUUID),
  );
  return store;
}

it('inserts about 3,000 dose logs a year', async () => {
  const store = await createSampleStore(365);
  const logCount = await store.read(async (db) => db.$count(doseLogs));
  expect(logCount).toBeGreaterThan(2900);
  expect(logCount).toBeLessThan(3100);
});

it('inserts rows that the backup schemas accept', async () => {
  const store = await createSampleStore(20);
  const courseRows = await store.read(async (db) => db.select().from(courses));
  const logRows = await store.read(async (db) => db.select().from(doseLogs));
  expect(coursesRowSchema.array().parse(courseRows)).toHaveLength(8);
  expect(doseLogsRowSchema.array().min(1).parse(logRows)).toEqual(logRows);
});
