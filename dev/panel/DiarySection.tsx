import { deleteDiaryRows } from '@quiltday/storage/queries/erase';
import { DEVICE_TABLES } from '@quiltday/storage/tableClasses';
import type { ReactNode } from 'react';
import { loadSample } from '../samples/loadSample';
import { DATABASE_FAULTS, databaseFault } from '../services/devDatabase';
import { healthHistoryDayCount } from '../services/devHealthStore';
import { getDevRuntime } from '../services/devServices';
import { PanelButton, Section, StateSelect } from './controls';

const SAMPLE_DAY_COUNTS = { '20 days': 20, '30 days': 30, '60 days': 60, 'One year': 365, 'Ten years': 3653 };

async function replaceDiary(dayCount: number): Promise<void> {
  // The sample has its own body signals, which a longer health history would overwrite.
  healthHistoryDayCount.set(1);
  await loadSample(await getDevRuntime(), dayCount);
}

async function resetToFreshInstall(): Promise<void> {
  databaseFault.set('none');
  const { store, files } = await getDevRuntime();
  await files.clearCache();
  await store.write(async (db) => {
    await deleteDiaryRows(db);
    for (const table of Object.values(DEVICE_TABLES)) await db.delete(table);
  });
  localStorage.clear();
  location.reload();
}

export function DiarySection(): ReactNode {
  return (
    <Section title="Sample diary">
      <p>Replaces the diary with generated days that end yesterday.</p>
      {Object.entries(SAMPLE_DAY_COUNTS).map(([label, dayCount]) => (
        <PanelButton key={label} label={label} onClick={() => replaceDiary(dayCount)} />
      ))}
      <PanelButton label="Reset to a fresh install" onClick={resetToFreshInstall} />
      <StateSelect label="Database fault" state={databaseFault} options={DATABASE_FAULTS} />
    </Section>
  );
}
