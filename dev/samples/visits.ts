import { addDays, type DayRange } from '@quiltday/core/calendar/day';
import { toInstant } from '@quiltday/core/calendar/wallClock';
import type { Visit, VisitForm } from '@quiltday/core/report/visit';
import { insertVisits } from '@quiltday/storage/queries/visits';
import type { Database } from '@quiltday/storage/store';

const LAST_VISIT_AGE_DAYS = 44;
const VISIT_INTERVAL_DAYS = 91;

const SLEEP_VISIT: VisitForm = {
  questions: [
    'I still wake unrefreshed most days. Is there anything else to try?',
    'Could my tablets be adding to the fog?',
  ],
  changes: 'Agreed to keep a regular bedtime and have no caffeine after lunch. Review in three months.',
};

const PACING_VISIT: VisitForm = {
  questions: ['Busy days cost me the next day. How do I build up safely?'],
  changes: 'Referred to physiotherapy for help with pacing. Blood tests were normal.',
};

/** Inserts one visit a quarter. A range shorter than the age of the last visit gets none. */
export async function insertSampleVisits(
  db: Database,
  range: DayRange,
  createId: () => string,
): Promise<void> {
  const visits: Visit[] = [];
  const lastDate = addDays(range.end, -LAST_VISIT_AGE_DAYS);
  for (let date = lastDate; date >= range.start; date = addDays(date, -VISIT_INTERVAL_DAYS)) {
    const form = visits.length % 2 === 0 ? SLEEP_VISIT : PACING_VISIT;
    visits.push({ id: createId(), date, ...form, createdAt: toInstant({ date, time: '11:30' }) });
  }
  await insertVisits(db, visits);
}
