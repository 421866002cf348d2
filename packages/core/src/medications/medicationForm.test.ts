import { describe, expect, it } from 'vitest';
import { parseLocalTime } from '../../test/time';
import { createDoseLogFormSchema } from './doseLogForm';
import {
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFormValues,
} from './medicationForm';

const CURRENT_DATE = '2027-01-04';

function parseForm(fields: Partial<MedicationFormValues>) {
  const values = { ...getMedicationFormValues(null, CURRENT_DATE), name: 'Pregabalin', ...fields };
  return createMedicationFormSchema(CURRENT_DATE).safeParse(values);
}

function listInvalidFields(fields: Partial<MedicationFormValues>) {
  return parseForm(fields).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('the medication form', () => {
  it.each<[Partial<MedicationFormValues>, string]>([
    [{ name: '  ' }, 'name'],
    [{ name: 'x'.repeat(81) }, 'name'],
    [{ times: [] }, 'times'],
    [{ times: ['08:00', '20:00', '08:00'] }, 'times'],
    [{ times: ['24:00'] }, 'times'],
    [{ scheduleType: 'weekdays', weekdays: [] }, 'weekdays'],
    [{ scheduleType: 'everyNDays', intervalDays: '0' }, 'intervalDays'],
    [{ scheduleType: 'everyNDays', intervalDays: '366' }, 'intervalDays'],
    [{ scheduleType: 'everyNDays', intervalDays: '1.5' }, 'intervalDays'],
    [{ scheduleType: 'everyNDays', intervalDays: '2x' }, 'intervalDays'],
    [{ scheduleType: 'everyNDays', intervalDays: '' }, 'intervalDays'],
    [{ scheduleType: 'asNeeded', minGapHours: '4,5,1' }, 'minGapHours'],
    [{ scheduleType: 'asNeeded', minGapHours: '0' }, 'minGapHours'],
    [{ scheduleType: 'asNeeded', dailyLimit: '-1' }, 'dailyLimit'],
    [{ startDate: '2027-01-03' }, 'startDate'],
    [{ startDate: '2027-02-30' }, 'startDate'],
    [{ endDate: '2027-01-03' }, 'endDate'],
  ])('reports %j at the %s field', (fields, expectedField) => {
    expect(listInvalidFields(fields)).toEqual([expectedField]);
  });

  it.each<Partial<MedicationFormValues>>([
    { name: 'x'.repeat(80) },
    { scheduleType: 'everyNDays', intervalDays: '1' },
    { scheduleType: 'everyNDays', intervalDays: '365' },
    { endDate: CURRENT_DATE },
  ])('accepts %j', (fields) => {
    expect(listInvalidFields(fields)).toEqual([]);
  });

  it('reports every invalid field at once', () => {
    const fields = { name: '', scheduleType: 'weekdays' as const, times: ['08:00', '08:00'] };
    expect(listInvalidFields(fields)).toEqual(['name', 'times', 'weekdays']);
  });

  it('ignores fields that the schedule type does not use', () => {
    expect(listInvalidFields({ scheduleType: 'asNeeded', times: [], intervalDays: 'x' })).toEqual([]);
  });

  it('parses a decimal comma as a number and a blank limit as null', () => {
    const { data } = parseForm({ scheduleType: 'asNeeded', minGapHours: '4,5', dailyLimit: ' ' });
    expect(data?.course.schedule).toEqual({ type: 'asNeeded', minGapHours: 4.5, dailyLimit: null });
  });
});

describe('the dose log form', () => {
  it.each([
    ['2027-01-04', '12:00', []],
    ['2027-01-04', '12:01', ['time']],
    ['2027-01-05', '08:00', ['date']],
    ['2027-01-04', '', ['time']],
  ])('at 12:00, validates %s %s with errors at %j', (date, time, expectedFields) => {
    const schema = createDoseLogFormSchema(parseLocalTime('2027-01-04T12:00'));
    const { error } = schema.safeParse({ status: 'taken', dose: '', date, time });
    expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(expectedFields);
  });
});
