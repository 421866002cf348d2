import { z } from 'zod';
import { recordIdSchema } from '../medications/medication';

export const GOAL_KINDS = ['logDaily', 'medTaken'] as const;

/** The stored part of a goal. Streaks are derived. */
export const goalSchema = z
  .strictObject({ id: recordIdSchema, kind: z.enum(GOAL_KINDS), medicationId: recordIdSchema.nullable() })
  .refine(
    (goal) => (goal.kind === 'medTaken') === (goal.medicationId !== null),
    'medicationId must be set if and only if kind is medTaken',
  );

export type Goal = z.infer<typeof goalSchema>;
export type GoalTarget = Omit<Goal, 'id'>;

export function isSameTarget(left: GoalTarget, right: GoalTarget): boolean {
  return left.kind === right.kind && left.medicationId === right.medicationId;
}

/** `medicationName` is null for a logDaily goal. */
export function describeGoal(medicationName: string | null): string {
  return medicationName === null ? 'Log every day' : `Take ${medicationName}`;
}
