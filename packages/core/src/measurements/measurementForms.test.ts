import { expect, it } from 'vitest';
import { SUGGESTED_MEASUREMENT_TYPES } from './measurement';
import { createMeasurementTypeFormSchema, createReadingFormSchema } from './measurementForms';

function parseReading(value, hasSecondValue = false) {
  return createReadingFormSchema({ hasSecondValue, unit: 'kg' }).safeParse({
    date: '2027-01-07',
    value,
    value2: '',
  });
}

it.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['0', 0],
  ['0.250', 0.25],
  ['1500', 1500],
])('reads "%s" as %s', (text, expectedValue) => {
  expect(parseReading(text).data?.value).toBe(expectedValue);
});

it.each(['7,2,5', '', 'abc', '1e3', '9999999'])('refuses "%s"', (text) => {
  expect(parseReading(text).success).toBe(false);
});

it('names both readings of an ambiguous thousands separator', () => {
  expect(parseReading('1,500').error?.issues[0].message).toContain('1500 or 1.50');
});

it('requires the second number of a two-value type', () => {
  expect(parseReading('120', true).error?.issues[0].path).toEqual(['value2']);
});

it('refuses a type name that exists in another letter case', () => {
  expect(createMeasurementTypeFormSchema(['WATER']).safeParse(SUGGESTED_MEASUREMENT_TYPES[0]).success).toBe(
    false,
  );
});

it.each([
  ['120', '80', true],
  ['80', '120', false],
])('accepts a blood pressure of %s over %s: %s', (value, value2, expected) => {
  const schema = createReadingFormSchema({ hasSecondValue: true, unit: 'mmHg' });
  expect(schema.safeParse({ date: '2027-01-07', value, value2 }).success).toBe(expected);
});
