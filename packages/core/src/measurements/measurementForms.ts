import { z } from 'zod';
import { daySchema } from '../calendar/day';
import { parseDecimal } from '../text/parseDecimal';
import { DAILY_AGGREGATIONS, type DailyReading, type MeasurementTypeDefinition } from './measurement';

const MAX_NAME_LENGTH = 40;
const MAX_UNIT_LENGTH = 16;
const MAX_VALUE = 1_000_000;

/** "1,500" is 1500 in English and 1.5 in German, and "1.500" is the reverse. */
const AMBIGUOUS_GROUPING_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const valueTextSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null) {
      context.addIssue('Enter a number, such as 72.5.');
    } else if (AMBIGUOUS_GROUPING_PATTERN.test(text)) {
      context.addIssue(
        `That could mean ${text.replace(/[.,]/, '')} or ${value.toFixed(2)}. Type it as one of those.`,
      );
    } else if (Math.abs(value) > MAX_VALUE) {
      context.addIssue('That number is too large.');
    }
    return value ?? z.NEVER;
  });

export interface ReadingFormValues {
  date: string;
  value: string;
  value2: string;
}

export function createReadingFormSchema({
  hasSecondValue,
  unit,
}: MeasurementTypeDefinition): z.ZodType<DailyReading, ReadingFormValues> {
  return z
    .object({
      date: daySchema,
      value: valueTextSchema,
      value2: hasSecondValue ? valueTextSchema : z.string().transform(() => null),
    })
    .refine(({ value, value2 }) => unit !== 'mmHg' || value2 === null || value > value2, {
      path: ['value'],
      error: 'The upper number should be the larger one.',
    });
}

export function createMeasurementTypeFormSchema(
  existingNames: readonly string[],
): z.ZodType<MeasurementTypeDefinition, MeasurementTypeDefinition> {
  const isUnique = (name: string): boolean =>
    !existingNames.some((existingName) => existingName.toLowerCase() === name.toLowerCase());
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give it a name.')
      .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
      .refine(isUnique, 'You already have a measurement with this name.'),
    unit: z.string().trim().max(MAX_UNIT_LENGTH, `Use ${MAX_UNIT_LENGTH} characters or fewer.`),
    hasSecondValue: z.boolean(),
    dailyAggregation: z.enum(DAILY_AGGREGATIONS),
  });
}
