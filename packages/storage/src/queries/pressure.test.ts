import { listDays } from '@quiltday/core/calendar/day';
import { createSwingOnlyDay } from '@quiltday/core/pressure/pressureDay';
import { describe, expect, it } from 'vitest';
import { createTestStore } from '../../test/sqlite';
import { listPressureDays, savePressureDays } from './pressure';

const TWENTY_YEARS = { start: '2007-01-01', end: '2026-12-31' };

describe('stored pressure days', () => {
  it('are saved in batches when one statement cannot hold them', async () => {
    const store = await createTestStore();
    const days = listDays(TWENTY_YEARS).map((date) => createSwingOnlyDay(date, 4.5));
    await store.write((db) => savePressureDays(db, days));
    expect(await store.read((db) => listPressureDays(db, TWENTY_YEARS))).toEqual(days);
  });

  it('are listed oldest first, within an inclusive range', async () => {
    const store = await createTestStore();
    const days = ['2027-01-04', '2027-01-03', '2027-01-02', '2027-01-01'].map((date) =>
      createSwingOnlyDay(date, 1),
    );
    await store.write((db) => savePressureDays(db, days));
    const listedDays = await store.read((db) =>
      listPressureDays(db, { start: '2027-01-02', end: '2027-01-03' }),
    );
    expect(listedDays.map((day) => day.date)).toEqual(['2027-01-02', '2027-01-03']);
  });
});
