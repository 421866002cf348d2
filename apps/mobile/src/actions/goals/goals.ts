import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import {
  describeGoal,
  goalSchema,
  isSameTarget,
  type Goal,
  type GoalTarget,
} from '@quiltday/core/goals/goal';
import { computeLoggingStreak, computeMedicationStreak, type Streak } from '@quiltday/core/goals/streak';
import { getMedicationState } from '@quiltday/core/medications/courses';
import type { MedicationWithCourses } from '@quiltday/core/medications/medication';
import {
  deleteGoalRow,
  getLoggedDates,
  getSkipDates,
  getTakenDoseKeys,
  insertGoal,
  listGoals,
} from '@quiltday/storage/queries/goals';
import { listMedications } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

type GoalProgress = Goal & Streak & { title: string };
type GoalOption = GoalTarget & { title: string };

export interface GoalsView {
  goals: GoalProgress[];
  /** The goals that can still be created. */
  options: GoalOption[];
}

function listGoalOptions(medications: readonly MedicationWithCourses[], now: Instant): GoalOption[] {
  const medicationOptions = medications
    .filter(({ courses }) => {
      const { status, course } = getMedicationState(courses, toWallClock(now).date);
      return status !== 'stopped' && course.schedule.type !== 'asNeeded';
    })
    .map(({ id, name }): GoalOption => ({ kind: 'medTaken', medicationId: id, title: describeGoal(name) }));
  return [{ kind: 'logDaily', medicationId: null, title: describeGoal(null) }, ...medicationOptions];
}

export async function loadGoals(db: Database, now: Instant): Promise<GoalsView> {
  const medications = await listMedications(db);
  const calendar = { today: getDiaryDate(now), skipDates: await getSkipDates(db) };

  const goals: GoalProgress[] = [];
  for (const goal of await listGoals(db)) {
    const medication = medications.find(({ id }) => id === goal.medicationId);
    const streak = medication
      ? computeMedicationStreak(medication.courses, await getTakenDoseKeys(db, medication.id), calendar)
      : computeLoggingStreak(await getLoggedDates(db), calendar);
    goals.push({ ...goal, ...streak, title: describeGoal(medication?.name ?? null) });
  }
  const options = listGoalOptions(medications, now).filter(
    (option) => !goals.some((goal) => isSameTarget(goal, option)),
  );
  return { goals, options };
}

/** Does nothing when a goal with the same target exists. */
export function createGoal({ store, createId }: ActionContext, target: GoalTarget): Promise<void> {
  return store.write(async (db) => {
    const goal = goalSchema.parse({ id: createId(), kind: target.kind, medicationId: target.medicationId });
    const isDuplicate = (await listGoals(db)).some((existingGoal) => isSameTarget(existingGoal, goal));
    if (!isDuplicate) await insertGoal(db, goal);
  });
}

export function deleteGoal({ store }: ActionContext, goalId: string): Promise<void> {
  return store.write((db) => deleteGoalRow(db, goalId));
}
