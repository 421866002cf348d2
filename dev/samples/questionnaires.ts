import { addDays, type DayRange } from '@quiltday/core/calendar/day';
import { toInstant } from '@quiltday/core/calendar/wallClock';
import { QUESTIONNAIRE_TYPES, type Answer, type Item } from '@quiltday/core/questionnaires/instrument';
import { INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import { WPI_AREAS } from '@quiltday/core/questionnaires/wpiAreas';
import { insertResult } from '@quiltday/storage/queries/questionnaires';
import type { Database } from '@quiltday/storage/store';
import { createRandom, type Random } from '../simulator/random';

const SEED = 11;
const INTERVAL_DAYS = { WPI_SSS: 180, FIQR: 30, GAD7: 45, PHQ8: 45 };
const LATEST_RESULT_AGE_DAYS = 3;

/** `severity` runs from 0 to 1. */
function createAnswer(item: Item, severity: number, random: Random): Answer {
  const level = Math.min(1, Math.max(0, severity + random.drawUniform(-0.25, 0.25)));
  switch (item.kind) {
    case 'areas':
      return WPI_AREAS.filter(() => random.drawBoolean(severity));
    case 'choice':
      return Math.round(level * (item.labels.length - 1));
    case 'scale':
      return Math.round(level * 10);
    case 'yesNo':
      return level > 0.3;
  }
}

export async function insertSampleQuestionnaires(
  db: Database,
  range: DayRange,
  createId: () => string,
): Promise<void> {
  const random = createRandom(SEED);
  for (const type of QUESTIONNAIRE_TYPES) {
    for (
      let date = addDays(range.end, -LATEST_RESULT_AGE_DAYS);
      date >= range.start;
      date = addDays(date, -INTERVAL_DAYS[type])
    ) {
      const severity = random.drawUniform(0.3, 0.65);
      const answers = Object.fromEntries(
        INSTRUMENTS[type].items.map((item) => [item.key, createAnswer(item, severity, random)]),
      );
      await insertResult(db, {
        id: createId(),
        type,
        answers,
        date,
        takenAt: toInstant({ date, time: '11:00' }),
      });
    }
  }
}
