import { formatWeekday, SCHEDULE_TYPE_LABELS, WEEKDAYS } from '@quiltday/core/medications/describeMedication';
import type { MedicationFormValues, MedicationInput } from '@quiltday/core/medications/medicationForm';
import { SCHEDULE_TYPES } from '@quiltday/core/medications/schedule';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { Card } from '../../components/Card';
import { CheckboxChips, RadioChips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/ListRow';
import { Caption } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { DoseTimesField } from './DoseTimesField';

export interface MedicationFieldsProps {
  control: Control<MedicationFormValues, unknown, MedicationInput>;
}

const SCHEDULE_CHOICES = SCHEDULE_TYPES.map((type) => ({ value: type, label: SCHEDULE_TYPE_LABELS[type] }));
const WEEKDAY_CHOICES = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday, 'shortWeekday'),
  accessibleName: formatWeekday(weekday),
}));

export function ScheduleFields({ control }: MedicationFieldsProps): ReactNode {
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  return (
    <Card title="When do you take it?">
      <Controller
        control={control}
        name="scheduleType"
        render={({ field }) => (
          <RadioChips
            label="Schedule"
            choices={SCHEDULE_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {scheduleType === 'weekdays' && (
        <Controller
          control={control}
          name="weekdays"
          render={({ field, fieldState }) => (
            <Field label="Which days" error={fieldState.error?.message}>
              <CheckboxChips
                label="Which days"
                choices={WEEKDAY_CHOICES}
                values={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      {scheduleType === 'everyNDays' && (
        <FormTextField
          control={control}
          name="intervalDays"
          inputMode="numeric"
          label="Every how many days"
          hint="2 means every other day."
        />
      )}
      {scheduleType === 'asNeeded' ? (
        <>
          <Caption>
            If your prescription gives limits, enter them and Quiltday will point out when you reach one.
          </Caption>
          <FormTextField
            control={control}
            name="minGapHours"
            inputMode="decimal"
            label="Hours between doses (optional)"
          />
          <FormTextField
            control={control}
            name="dailyLimit"
            inputMode="numeric"
            label="Most doses in 24 hours (optional)"
          />
        </>
      ) : (
        <>
          <Controller
            control={control}
            name="times"
            render={({ field, fieldState }) => (
              <DoseTimesField
                times={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="remind"
            render={({ field }) => (
              <SwitchRow title="Remind me" value={field.value} onChange={field.onChange} />
            )}
          />
        </>
      )}
    </Card>
  );
}
