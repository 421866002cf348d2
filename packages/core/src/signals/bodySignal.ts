import { z } from 'zod';
import { daySchema, type Day } from '../calendar/day';

export const SIGNAL_FIELDS = ['hrvMs', 'restingHr', 'steps'] as const;
export type SignalField = (typeof SIGNAL_FIELDS)[number];

export const SIGNAL_LABELS: Record<SignalField, string> = {
  hrvMs: 'Heart rate variability',
  restingHr: 'Resting heart rate',
  steps: 'Steps',
};

/** HealthKit reports SDNN and Health Connect reports RMSSD. Their values are not comparable. */
export const HRV_METHODS = ['sdnn', 'rmssd'] as const;
export type HrvMethod = (typeof HRV_METHODS)[number];

/** The bounds are wide on purpose: they reject recording errors, not unusual physiology. */
export const SIGNAL_VALUE_SCHEMAS = {
  hrvMs: z.number().positive().max(1000),
  restingHr: z.number().positive().max(300),
  steps: z.number().int().min(0).max(1_000_000),
} satisfies Record<SignalField, z.ZodNumber>;

export const bodySignalSchema = z.strictObject({
  /** The local calendar date, from midnight to midnight. */
  date: daySchema,
  hrvMs: SIGNAL_VALUE_SCHEMAS.hrvMs.nullable(),
  /** Null beside an `hrvMs` value is an import's blank method, which is a method of its own. */
  hrvMethod: z.enum(HRV_METHODS).nullable(),
  restingHr: SIGNAL_VALUE_SCHEMAS.restingHr.nullable(),
  steps: SIGNAL_VALUE_SCHEMAS.steps.nullable(),
});

export type BodySignal = z.infer<typeof bodySignalSchema>;

export function createEmptyBodySignal(date: Day): BodySignal {
  return { date, hrvMs: null, hrvMethod: null, restingHr: null, steps: null };
}

export function hasSignalValue(signal: BodySignal): boolean {
  return SIGNAL_FIELDS.some((field) => signal[field] !== null);
}

/** Overwrites `stored` with each value that `incoming` has. An HRV value keeps its own method. */
export function mergeBodySignal(stored: BodySignal, incoming: BodySignal): BodySignal {
  const { hrvMs, hrvMethod } = incoming.hrvMs === null ? stored : incoming;
  return {
    date: stored.date,
    hrvMs,
    hrvMethod,
    restingHr: incoming.restingHr ?? stored.restingHr,
    steps: incoming.steps ?? stored.steps,
  };
}

function areBodySignalsEqual(left: BodySignal, right: BodySignal): boolean {
  return left.hrvMethod === right.hrvMethod && SIGNAL_FIELDS.every((field) => left[field] === right[field]);
}

/** The merged rows of the dates on which `incomingSignals` adds or changes a value. */
export function listChangedSignals(
  storedSignals: readonly BodySignal[],
  incomingSignals: readonly BodySignal[],
): BodySignal[] {
  const storedByDate = new Map(storedSignals.map((signal) => [signal.date, signal]));
  return incomingSignals.flatMap((incoming) => {
    const stored = storedByDate.get(incoming.date) ?? createEmptyBodySignal(incoming.date);
    const merged = mergeBodySignal(stored, incoming);
    return areBodySignalsEqual(stored, merged) ? [] : [merged];
  });
}
