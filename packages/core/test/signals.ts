import { addDays } from '../src/calendar/day';
import { createEmptyBodySignal, type BodySignal } from '../src/signals/bodySignal';

export function createSignal(date: string, values: Partial<BodySignal>): BodySignal {
  return { ...createEmptyBodySignal(date), ...values };
}

/** One signal for each of `dailyValues`, on the consecutive days before `date`. */
export function createSignalsBefore(date: string, dailyValues: Partial<BodySignal>[]): BodySignal[] {
  return dailyValues.map((values, index) => createSignal(addDays(date, index - dailyValues.length), values));
}

export function repeatValues(values: Partial<BodySignal>, dayCount: number): Partial<BodySignal>[] {
  return Array.from({ length: dayCount }, () => values);
}
