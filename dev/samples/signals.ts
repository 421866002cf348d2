import { listDays, toDayIndex, type Day, type DayRange } from '@quiltday/core/calendar/day';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { saveBodySignals } from '@quiltday/storage/queries/signals';
import type { Database } from '@quiltday/storage/store';
import { createRandom } from '../simulator/random';

/** A deterministic function of `date`, so the sample diary and the health store stand-in agree. */
export function createSampleSignal(date: Day): BodySignal {
  const random = createRandom(toDayIndex(date));
  return {
    date,
    hrvMs: Math.round(random.drawUniform(28, 48)),
    hrvMethod: 'sdnn',
    restingHr: Math.round(random.drawUniform(63, 73)),
    steps: Math.round(random.drawUniform(2500, 8500)),
  };
}

export function insertSampleSignals(db: Database, range: DayRange): Promise<void> {
  return saveBodySignals(db, listDays(range).map(createSampleSignal));
}
