import { expect, it } from 'vitest';
import { createTestStore } from '../../test/sqlite';
import { insertMeasurements, listDailyReadings, saveMeasurementType } from './measurements';

const DATE = '2027-01-07';

it.each([
  ['sum', { value: 360, value2: 240 }],
  ['last', { value: 120, value2: 70 }],
])('aggregates a day by its %s', async (dailyAggregation, expectedReading) => {
  const store = await createTestStore();
  const type = { id: 'type', name: 'Pair', unit: '', hasSecondValue: true, dailyAggregation };
  const readings = [
    { at: 1, value: 110, value2: 80 },
    { at: 3, value: 120, value2: 70 },
    { at: 2, value: 130, value2: 90 },
  ];
  await store.write(async (db) => {
    await saveMeasurementType(db, type);
    await insertMeasurements(
      db,
      readings.map((reading) => ({ ...reading, id: String(reading.at), typeId: type.id, date: DATE })),
    );
  });
  expect(await store.read((db) => listDailyReadings(db, type, { start: DATE, end: DATE }))).toEqual([
    { date: DATE, ...expectedReading },
  ]);
});
